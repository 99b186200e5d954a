export const devicesContract = {};
