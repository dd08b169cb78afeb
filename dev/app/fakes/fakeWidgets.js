import { useDevStore } from '../devStore.js';

// The dev panel draws what these two receive.

export function createFakeHomeWidget() {
  return { showEntries: async (widgetEntries) => useDevStore.setState({ widgetEntries }) };
}

export function createFakeLiveActivity() {
  return {
    showContent: async (liveContent) => useDevStore.setState({ liveContent }),
    endActivity: async () => useDevStore.setState({ liveContent: null }),
  };
}

/** Reports a press on a preview as the system reports one on a widget. */
export function subscribeToFakeLinks(listener) {
  return useDevStore.subscribe(({ pressedLink }, previousState) => {
    if (pressedLink !== previousState.pressedLink) listener(pressedLink.url);
  });
}
