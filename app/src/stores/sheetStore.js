import { createStore } from 'zustand/vanilla';

/** iOS cannot present two sibling modals, so sheets queue here and only the first one shows. */
export function createSheetStore() {
  return createStore((set) => ({
    sheetIds: [],
    enqueueSheet: (id) => set(({ sheetIds }) => ({ sheetIds: [...new Set([...sheetIds, id])] })),
    dequeueSheet: (id) =>
      set(({ sheetIds }) => ({ sheetIds: sheetIds.filter((sheetId) => sheetId !== id) })),
  }));
}
