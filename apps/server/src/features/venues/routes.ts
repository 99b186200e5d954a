export const venuesRoutes = {};
