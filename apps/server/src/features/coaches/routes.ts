export const coachesRoutes = {};
