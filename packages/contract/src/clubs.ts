export const clubsContract = {};

export const CLUB_ERROR_STATUSES = {} as const;

export const clubPayloadSchemas = [] as const;
