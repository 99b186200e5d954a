export const screensContract = {};
