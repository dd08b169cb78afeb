export function registerSupportRoutes() {}
