export function createPlanRoutes() {
  return {};
}
