export const CALENDAR_ROUTES = [];
