import { useAuthStore } from '../../stores/AppContext.js';

/** The online calls that replan the week `weekId`. A null `override` returns it to normal. */
export function useOverrideRequests(weekId) {
  const sendRequestAfterQueue = useAuthStore((state) => state.sendRequestAfterQueue);
  const sendSyncedRequest = useAuthStore((state) => state.sendSyncedRequest);

  return {
    fetchPreview: (override) =>
      sendRequestAfterQueue({ url: '/plan/override/preview', data: { weekId, override } }),
    saveOverride: (override) =>
      sendSyncedRequest({ url: '/plan/override', data: { weekId, override } }),
  };
}
