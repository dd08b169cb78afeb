export const RUN_ROUTES = [];
