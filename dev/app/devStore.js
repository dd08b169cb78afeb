import { EMPTY_WIDGET_ENTRY } from '@kilomile/domain';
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
  widgetEntries: [EMPTY_WIDGET_ENTRY],
  liveContent: null,
  pressedLink: null,
  isWidgetPreviewOpen: false,
  // Copied from the dev server.
  isConnected: false,
  clockOffsetMs: 0,
  latestCode: null,
  modelBehavior: 'normal',
}));
