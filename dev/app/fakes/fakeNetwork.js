import axios, { AxiosError } from 'axios';
import { useDevStore } from '../devStore.js';

export function createFakeNetwork() {
  return {
    isOnline: async () => !useDevStore.getState().isOffline,
    subscribeToChanges: (listener) =>
      useDevStore.subscribe((state, previousState) => {
        if (state.isOffline !== previousState.isOffline) listener(!state.isOffline);
      }),
  };
}

/** An axios adapter that fails like a phone in airplane mode while the panel says offline. */
export async function sendUnlessOffline(config) {
  if (useDevStore.getState().isOffline)
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  return axios.getAdapter(axios.defaults.adapter)(config);
}
