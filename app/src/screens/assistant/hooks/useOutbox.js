import { getReplyId } from '@kilomile/domain';
import { useRef, useState } from 'react';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useLocalValue } from '../../../hooks/useLocalValue.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useServices, useSyncStore } from '../../../stores/AppContext.js';
import { convertToAppError } from '../../../stores/errorStore.js';
import { useModelRequest } from './useModelRequest.js';

/**
 * Sends messages to `assistant`. A request stays on the phone, across restarts too, until its reply
 * arrives. `pendingMessages` are `{ request, isSending, error }`, oldest first.
 */
export function useOutbox(assistant) {
  const { device } = useServices();
  const syncNow = useSyncStore((state) => state.syncNow);
  const sendModelRequest = useModelRequest();
  const [storedRequests, storeRequests] = useLocalValue(`chatOutbox:${assistant}`);
  // `storedRequests` lags behind a write until SQLite commits it, so each write builds on this copy.
  const latestRequestsRef = useRef(storedRequests ?? []);
  const [deliveriesById, setDeliveriesById] = useState({});
  // A background sync can bring the reply to a request that timed out on this phone.
  const requests = useRecords((records) =>
    (storedRequests ?? []).filter(({ requestId }) => !records.chatMessage[getReplyId(requestId)]),
  );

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
      // Any other failure is shown under its message. This one must open the Paywall.
      if (error.code === 'premium_required') throw error;
    }
  }

  const [retryRequest] = useAsyncAction(deliverRequest);
  const [addRequest] = useAsyncAction(async (request) => {
    setDelivery(request, { isSending: true });
    await saveRequests([...listOtherRequests(request), request]);
    await deliverRequest(request);
  });

  const pendingMessages = requests.map((request) => ({
    request,
    ...deliveriesById[request.requestId],
  }));
  return {
    pendingMessages,
    isSending: pendingMessages.some((message) => message.isSending),
    sendMessage: (message) => addRequest({ requestId: device.createId(), ...message }),
    retryRequest,
    removeRequest,
  };
}
