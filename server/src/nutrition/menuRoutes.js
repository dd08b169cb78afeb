export function registerMenuRoutes() {}
