export const SUBSCRIPTION_ROUTES = [];
