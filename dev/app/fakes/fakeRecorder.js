export function createFakeRecorder() {
  return {};
}
