import { createStore } from 'zustand/vanilla';

const NO_DRAFTS = {};

/** A swap keeps the slot's id, and must not inherit what was typed for the old exercise. */
export function getSlotKey(slot) {
  return `${slot.id} ${slot.exerciseId}`;
}

export function selectDrafts(state, slot) {
  return state.draftsBySlotKey[getSlotKey(slot)] ?? NO_DRAFTS;
}

/** What the workout on screen holds besides its records: unsaved sets, the open card and a confirmation. */
export function createWorkoutStore(draftsBySlotKey) {
  return createStore((set, get) => ({
    draftsBySlotKey,
    selectedSlotId: null,
    unusualSet: null,

    /** With null, the open card follows the next set. */
    selectSlot: (selectedSlotId) => set({ selectedSlotId }),

    /** `drafts` replaces the drafts of its set indices. An undefined one is removed. */
    replaceDrafts(slot, drafts) {
      const slotDrafts = { ...selectDrafts(get(), slot), ...drafts };
      set({ draftsBySlotKey: { ...get().draftsBySlotKey, [getSlotKey(slot)]: slotDrafts } });
    },

    clearDrafts: () => set({ draftsBySlotKey: {}, selectedSlotId: null }),

    /** Asks about `{ exercise, set }`, and resolves to whether the athlete confirmed it. */
    confirmUnusualSet: (confirmation) =>
      new Promise((resolve) => {
        function onAnswer(isConfirmed) {
          set({ unusualSet: null });
          resolve(isConfirmed);
        }
        set({ unusualSet: { ...confirmation, onAnswer } });
      }),
  }));
}
