export function createFakeShareService() {
  return {
    deleteSharedFiles: jest.fn(),
    shareText: jest.fn(),
    shareFile: jest.fn(),
    shareView: jest.fn(),
  };
}
