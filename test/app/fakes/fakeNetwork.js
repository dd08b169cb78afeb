import { createListenerSet } from './listenerSet.js';

export function createFakeNetwork() {
  const { addListener, notifyListeners } = createListenerSet();
  let isOnline = true;

  return {
    isOnline: async () => isOnline,
    subscribeToChanges: addListener,
    setIsOnline(value) {
      isOnline = value;
      notifyListeners(value);
    },
  };
}
