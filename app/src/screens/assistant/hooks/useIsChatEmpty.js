import { useRecords } from '../../../hooks/useRecords.js';

export function useIsChatEmpty(assistant, { pendingMessages }) {
  const hasMessages = useRecords(({ chatMessage }) =>
    Object.values(chatMessage).some((message) => message.assistant === assistant),
  );
  return !hasMessages && pendingMessages.length === 0;
}
