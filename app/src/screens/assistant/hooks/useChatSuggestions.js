import { listChatSuggestions } from '@kilomile/domain';
import { useMemo } from 'react';
import { useToday } from '../../../hooks/useToday.js';
import { useRecordStore } from '../../../stores/AppContext.js';

export function useChatSuggestions(assistant, sessionId) {
  const today = useToday();
  const records = useRecordStore((state) => state.records);
  return useMemo(
    () => listChatSuggestions({ assistant, records, today, sessionId }),
    [assistant, records, today, sessionId],
  );
}
