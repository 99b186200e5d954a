export const statisticsContract = {};
