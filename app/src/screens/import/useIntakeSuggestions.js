import { applyIntakeSuggestions } from '@kilomile/domain';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useLocalValue } from '../../hooks/useLocalValue.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useAuthStore, useClockStore, useStores, useSyncStore } from '../../stores/AppContext.js';

/**
 * Until there is a profile, `fillInIntake()` writes what recent history answers into the intake's
 * draft, and `suggestions` holds those answers. Afterwards it does nothing, and they are null.
 */
export function useIntakeSuggestions() {
  const { recordStore } = useStores();
  const sendRequest = useAuthStore((state) => state.sendRequest);
  const saveLocalValues = useSyncStore((state) => state.saveLocalValues);
  const timeZone = useClockStore((state) => state.timeZone);
  const hasProfile = useProfile() !== undefined;
  const [savedSuggestions] = useLocalValue('intakeSuggestions');

  const [fillInIntake] = useAsyncAction(async () => {
    if (hasProfile) return;
    const suggestions = await sendRequest({
      method: 'GET',
      url: '/import/suggestions',
      params: { timeZone },
    });
    // Read now, because the athlete may have gone on with the intake during the import.
    const { intakeDraft, intakeSuggestions } = recordStore.getState().localValues;
    const update = { suggestions, earlierSuggestions: intakeSuggestions ?? {} };
    await saveLocalValues({
      intakeDraft: applyIntakeSuggestions(intakeDraft ?? {}, update),
      intakeSuggestions: suggestions,
    });
  });

  return { suggestions: hasProfile ? null : savedSuggestions, fillInIntake };
}
