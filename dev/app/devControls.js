import { readCredentials, storeCredentials } from '@kilomile/app/src/stores/credentials.js';
import { reloadAppAsync } from 'expo';
import { callDevRoute } from './devApi.js';
import { devServices } from './devServices.js';
import { useDevStore } from './devStore.js';
import { changeHealthRecords, setHealthState } from './healthControls.js';

async function updateServerState(changes = {}) {
  useDevStore.setState({ ...(await callDevRoute('state', changes)), isConnected: true });
}

/** What the panel can do. The end-to-end tests use the same controls. */
export const devControls = {
  changeHealthRecords,
  setHealthState,
  updateServerState,
  updateSettings: (settings) => useDevStore.setState(settings),
  advanceClock: (durationMs) =>
    updateServerState({ clockOffsetMs: useDevStore.getState().clockOffsetMs + durationMs }),

  async openDemoAccount(name) {
    const credentials = await callDevRoute('demo-account', {
      name,
      timeZone: devServices.clock.getTimeZone(),
    });
    await storeCredentials(devServices.secureStore, credentials);
    await reloadAppAsync();
  },

  async setPremium(isPremium) {
    const credentials = await readCredentials(devServices.secureStore);
    if (!credentials) return;
    await callDevRoute('premium', { userId: credentials.userId, isPremium });
    await devServices.billing.clearPurchases();
    await reloadAppAsync();
  },
};

globalThis.kilomileDev = devControls;
