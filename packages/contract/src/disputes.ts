export const disputesContract = {};

export const DISPUTE_ERROR_STATUSES = {} as const;
