export const CELEBRATION_ROUTES = [];
