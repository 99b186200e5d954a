export const disputesRoutes = {};
