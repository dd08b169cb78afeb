export function createListenerSet() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notifyListeners: (value) => listeners.forEach((listener) => listener(value)),
  };
}
