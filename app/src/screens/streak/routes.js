export const STREAK_ROUTES = [];
