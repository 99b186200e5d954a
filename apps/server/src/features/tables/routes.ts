export const tablesRoutes = {};
