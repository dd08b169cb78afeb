export function registerPlanRoutes() {}
