import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Holds `{ services, stores }` for one running app. */
export const AppContext = createContext(null);

export function useServices() {
  return useContext(AppContext).services;
}

export function useStores() {
  return useContext(AppContext).stores;
}

export const useAuthStore = (selector) => useStore(useStores().authStore, selector);
export const useClockStore = (selector) => useStore(useStores().clockStore, selector);
export const useErrorStore = (selector) => useStore(useStores().errorStore, selector);
export const useHealthStore = (selector) => useStore(useStores().healthStore, selector);
export const usePaywallStore = (selector) => useStore(useStores().paywallStore, selector);
export const useRecordingStore = (selector) => useStore(useStores().recordingStore, selector);
export const useRecordStore = (selector) => useStore(useStores().recordStore, selector);
export const useRestTimerStore = (selector) => useStore(useStores().restTimerStore, selector);
export const useSheetStore = (selector) => useStore(useStores().sheetStore, selector);
export const useSyncStore = (selector) => useStore(useStores().syncStore, selector);
