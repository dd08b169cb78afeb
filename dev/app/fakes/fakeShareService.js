export function createFakeShareService() {
  return {};
}
