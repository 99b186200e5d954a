export const chatRoutes = {};
