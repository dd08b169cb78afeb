export const RACE_ROUTES = [];
