import { useState } from 'react';
import { useSheetStore } from '../stores/AppContext.js';
import { useToday } from './useToday.js';

/** `useToday`, but constant while a sheet is open. For a date whose change resets or unmounts a form. */
export function useRetainedToday() {
  const today = useToday();
  const [retainedDate, setRetainedDate] = useState(today);
  const shouldAdvance = useSheetStore(
    ({ sheetIds }) => retainedDate !== today && sheetIds.length === 0,
  );
  if (shouldAdvance) setRetainedDate(today);
  return retainedDate;
}
