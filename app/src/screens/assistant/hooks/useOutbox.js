import { getReplyId } from '@kilomile/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useLocalValue } from '../../../hooks/useLocalValue.js';
import { useOpenPaywall } from '../../../hooks/usePremium.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useServices, useSyncStore } from '../../../stores/AppContext.js';
import { convertToAppError } from '../../../stores/errorStore.js';
import { useModelRequest } from './useModelRequest.js';

/**
 * Sends messages to `assistant`. A request stays on the phone, across restarts too, until its reply
 * arrives. `pendingMessages` are `{ request, isSending, error }`, oldest first. Each request names
 * `sessionId`, the session that was on screen when it was written.
 */
export function useOutbox(assistant, sessionId) {
  const { device } = useServices();
  const syncNow = useSyncStore((state) => state.syncNow);
  const isOnline = useSyncStore((state) => state.isOnline);
  const sendModelRequest = useModelRequest();
  const openPaywall = useOpenPaywall();
  const [storedRequests, storeRequests] = useLocalValue(`chatOutbox:${assistant}`);
  // `storedRequests` lags behind a write until SQLite commits it, so each write builds on this copy.
  const latestRequestsRef = useRef(storedRequests ?? []);
  const [deliveriesById, setDeliveriesById] = useState({});
  const requests = useRecords((records) =>
    (storedRequests ?? []).filter(({ requestId }) => !records.chatMessage[getReplyId(requestId)]),
  );
  const answeredRequest = storedRequests?.find((request) => !requests.includes(request));

  function saveRequests(nextRequests) {
    latestRequestsRef.current = nextRequests;
    return storeRequests(nextRequests);
  }

  function listOtherRequests({ requestId }) {
    return latestRequestsRef.current.filter((request) => request.requestId !== requestId);
  }

  function removeRequest(request) {
    return saveRequests(listOtherRequests(request));
  }

  // A background sync can bring the reply to a request that timed out on this phone. Left stored,
  // the request would show as unanswered once its reply is too old to be preloaded.
  const removeAnsweredRequest = useEffectEvent(removeRequest);
  useEffect(() => {
    if (answeredRequest) removeAnsweredRequest(answeredRequest);
  }, [answeredRequest]);

  function setDelivery({ requestId }, delivery) {
    setDeliveriesById((deliveries) => ({ ...deliveries, [requestId]: delivery }));
  }

  async function deliverRequest(request) {
    setDelivery(request, { isSending: true });
    try {
      await syncNow();
      await sendModelRequest(`/assistant/${assistant}`, request);
      await syncNow();
      await removeRequest(request);
    } catch (error) {
      setDelivery(request, { error: convertToAppError(error) });
      if (error.code === 'premium_required') openPaywall(() => deliverRequest(request));
    }
  }

  const [addRequest] = useAsyncAction(async (request) => {
    setDelivery(request, { isSending: true });
    await saveRequests([...listOtherRequests(request), request]);
    // Not awaited, because the double-tap guard would drop a message that is sent meanwhile.
    deliverRequest(request);
  });

  const pendingMessages = requests.map((request) => ({
    request,
    ...deliveriesById[request.requestId],
  }));

  const resendOfflineRequests = useEffectEvent(async () => {
    const offlineMessages = pendingMessages.filter(({ error }) => error?.code === 'offline');
    offlineMessages.forEach(({ request }) => setDelivery(request, { isSending: true }));
    for (const { request } of offlineMessages) await deliverRequest(request);
  });
  useEffect(() => {
    if (isOnline) resendOfflineRequests();
  }, [isOnline]);

  return {
    sessionId,
    pendingMessages,
    isSending: pendingMessages.some((message) => message.isSending),
    sendMessage: (message) => addRequest({ requestId: device.createId(), sessionId, ...message }),
    retryRequest: deliverRequest,
    removeRequest,
  };
}
