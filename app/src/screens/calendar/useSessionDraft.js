import { createUnplannedSession } from '@kilomile/domain';
import { useState } from 'react';
import { useRunZones } from '../../hooks/useRecords.js';
import { useServices } from '../../stores/AppContext.js';

const DEFAULT_DRAFT = { focus: 'easy', durationMin: 30, effort: null };

/** Holds the choices for a session being added, and the `session` that they make. */
export function useSessionDraft(initialDate) {
  const { device } = useServices();
  // The id is fixed when the sheet opens, so that a double tap adds one session.
  const [draft, setDraft] = useState(() => ({
    ...DEFAULT_DRAFT,
    id: device.createId(),
    date: initialDate,
  }));
  const { thresholdPaceSecPerKm } = useRunZones(draft.date);

  return {
    draft,
    session: createUnplannedSession({ ...draft, thresholdPaceSecPerKm }),
    updateDraft: (changes) => setDraft({ ...draft, ...changes }),
  };
}
