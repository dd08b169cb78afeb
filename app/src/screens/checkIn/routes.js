export const CHECK_IN_ROUTES = [];
