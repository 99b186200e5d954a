export const chatContract = {};

export const CHAT_ERROR_STATUSES = {} as const;

export const chatPayloadSchemas = [] as const;
