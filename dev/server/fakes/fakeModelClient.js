export function createFakeModelClient() {
  return { behavior: 'normal' };
}
