export function registerBillingRoutes() {}
