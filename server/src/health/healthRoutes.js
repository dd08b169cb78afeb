export function registerHealthRoutes() {}
