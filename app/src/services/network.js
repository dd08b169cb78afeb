import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

function hasConnection(networkState) {
  return networkState.isConnected !== false;
}

export const network = {
  isOnline: async () => hasConnection(await getNetworkStateAsync()),

  /** Calls `listener(isOnline)` on each change. Returns the unsubscriber. */
  subscribeToChanges(listener) {
    const subscription = addNetworkStateListener((networkState) =>
      listener(hasConnection(networkState)),
    );
    return () => subscription.remove();
  },
};
