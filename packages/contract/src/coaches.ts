export const coachesContract = {};
