export const blocksRoutes = {};
