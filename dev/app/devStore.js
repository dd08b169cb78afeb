import { create } from 'zustand';

export const useDevStore = create(() => ({
  isOffline: false,
  purchaseOutcome: 'grant',
  permissionOutcome: 'granted',
  hasExactAlarms: true,
  locationAccess: 'granted',
  hasGpsSignal: true,
  replaySpeed: 1,
  replayPaceFactor: 1,
  latestCue: null,
  // Copied from the dev server.
  isConnected: false,
  clockOffsetMs: 0,
  latestCode: null,
  modelBehavior: 'normal',
}));
