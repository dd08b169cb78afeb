const PHOTO_BASE64 = '/9j/4AAQ';

/** `status` is the outcome of the next pick: 'picked', 'cancelled' or 'denied'. */
export function createFakeCamera() {
  const camera = {
    status: 'picked',
    pickPhoto: async () => ({ status: camera.status, imageBase64: PHOTO_BASE64 }),
  };
  return camera;
}
