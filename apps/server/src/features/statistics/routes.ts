export const statisticsRoutes = {};
