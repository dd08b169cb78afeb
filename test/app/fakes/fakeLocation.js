/** A test sets `access`, reads `isUpdating`, and delivers fixes with `sendFixes`. */
export function createFakeLocation() {
  let fixListener;
  const location = {
    access: 'granted',
    requestCount: 0,
    isUpdating: false,
    hasOpenedSettings: false,
    sendFixes: (fixes) => fixListener(fixes),
    getAccess: async () => location.access,
    async requestAccess() {
      location.requestCount += 1;
      return location.access;
    },
    openSettings() {
      location.hasOpenedSettings = true;
    },
    setFixListener(listener) {
      fixListener = listener;
    },
    async startUpdates() {
      location.isUpdating = true;
    },
    async stopUpdates() {
      location.isUpdating = false;
    },
  };
  return location;
}
