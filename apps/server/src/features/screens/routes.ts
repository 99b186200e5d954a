export const screensRoutes = {};
