import { createStore } from 'zustand/vanilla';

/** Holds the premium action that opened the Paywall, which runs after a purchase. */
export function createPaywallStore() {
  return createStore((set) => ({
    blockedAction: null,
    setBlockedAction: (blockedAction) => set({ blockedAction }),
  }));
}
