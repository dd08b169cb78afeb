export function createFakeShareService() {
  return { deleteSharedFiles: jest.fn(), shareFile: jest.fn(), shareView: jest.fn() };
}
