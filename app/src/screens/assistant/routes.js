export const ASSISTANT_ROUTES = [];
