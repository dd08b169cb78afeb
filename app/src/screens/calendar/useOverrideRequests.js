import { useAuthStore } from '../../stores/AppContext.js';

/** The online calls that replan the week `weekId`. A null `override` returns it to normal. */
export function useOverrideRequests(weekId) {
  const sendSyncedRequest = useAuthStore((state) => state.sendSyncedRequest);

  return {
    fetchPreview: (override) =>
      sendSyncedRequest({ url: '/plan/override/preview', data: { weekId, override } }),
    saveOverride: (override) =>
      sendSyncedRequest({ url: '/plan/override', data: { weekId, override } }),
  };
}
