import { createStore } from 'zustand/vanilla';

/** iOS cannot present two sibling modals, so sheets queue here and only the first one shows. */
export function createSheetStore() {
  return createStore((set, get) => ({
    sheetIds: [],
    enqueueSheet: (id) => set(({ sheetIds }) => ({ sheetIds: [...new Set([...sheetIds, id])] })),
    dequeueSheet: (id) =>
      set(({ sheetIds }) => ({ sheetIds: sheetIds.filter((sheetId) => sheetId !== id) })),

    /** Delays sheets until `presentSystemView`, such as the photo picker, has settled. */
    async holdSheets(presentSystemView) {
      const id = Symbol('systemView');
      get().enqueueSheet(id);
      try {
        return await presentSystemView();
      } finally {
        get().dequeueSheet(id);
      }
    },
  }));
}
