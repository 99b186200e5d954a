export const venuesContract = {};

export const VENUE_ERROR_STATUSES = {} as const;
