// The drafts of a workout in progress are kept on the phone, so that they survive a restart.

function getDraftsKey({ recordStore }, sessionId) {
  const session = recordStore.getState().records.session[sessionId];
  return session?.state === 'inProgress' ? `${sessionId} ${session.startedAt}` : null;
}

export function loadDrafts(stores, sessionId) {
  const { workoutDrafts } = stores.recordStore.getState().localValues;
  return workoutDrafts?.key === getDraftsKey(stores, sessionId)
    ? workoutDrafts.draftsBySlotKey
    : {};
}

export function saveDrafts(stores, sessionId, draftsBySlotKey) {
  const key = getDraftsKey(stores, sessionId);
  if (key) stores.syncStore.getState().saveLocalValues({ workoutDrafts: { key, draftsBySlotKey } });
}
