/** Collects each timeline that it is given in `timelines`. */
export function createFakeHomeWidget() {
  const timelines = [];
  return { timelines, showEntries: async (entries) => timelines.push(entries) };
}

/** Collects each content that it is given in `updates`, and null for each end. */
export function createFakeLiveActivity() {
  const updates = [];
  return {
    updates,
    showContent: async (content) => updates.push(content),
    endActivity: async () => updates.push(null),
  };
}
