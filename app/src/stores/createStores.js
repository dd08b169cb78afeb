import { createAuthStore } from './authStore.js';
import { createClockStore } from './clockStore.js';
import { createErrorStore } from './errorStore.js';
import { createHealthStore } from './healthStore.js';
import { createPaywallStore } from './paywallStore.js';
import { createRecordStore } from './recordStore.js';
import { createRecordingStore } from './recording/recordingStore.js';
import { createRestTimerStore } from './restTimerStore.js';
import { createSheetStore } from './sheetStore.js';
import { createSyncStore } from './syncStore.js';
import { startWidgetUpdates } from './widgets/widgetUpdates.js';

export function createStores(services) {
  const errorStore = createErrorStore();
  const recordStore = createRecordStore();
  const syncStore = createSyncStore({ services, recordStore, errorStore });
  const authStore = createAuthStore({ services, recordStore, syncStore });

  const stores = {
    authStore,
    clockStore: createClockStore(services.clock),
    errorStore,
    healthStore: createHealthStore({ services, recordStore, syncStore }),
    paywallStore: createPaywallStore(),
    recordingStore: createRecordingStore({
      services,
      authStore,
      errorStore,
      recordStore,
      syncStore,
    }),
    recordStore,
    restTimerStore: createRestTimerStore({ recordStore, syncStore }),
    sheetStore: createSheetStore(),
    syncStore,
  };
  startWidgetUpdates(services, stores);
  return stores;
}
