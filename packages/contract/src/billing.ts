export const billingContract = {};

export const BILLING_ERROR_STATUSES = {} as const;
