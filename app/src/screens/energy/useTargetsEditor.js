import { showToast } from '../../components/index.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useUpdateProfile } from '../../hooks/useUpdateProfile.js';

/** `saveChanges(changes, message)` updates the profile, confirms it and leaves the screen. */
export function useTargetsEditor(hasChanges) {
  const updateProfile = useUpdateProfile();
  const { discardSheetProps, leaveScreen } = useDiscardGuard(hasChanges);

  const [saveChanges] = useAsyncAction(async (changes, message) => {
    if (!(await updateProfile(changes))) return;
    showToast(message);
    leaveScreen();
  });

  return { saveChanges, discardSheetProps };
}
