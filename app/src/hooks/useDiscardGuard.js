import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Asks before the athlete leaves a screen that `hasChanges`, by button, Android back or swipe.
 * Spread `discardSheetProps` on a ConfirmSheet. After a save, `leaveScreen` goes back without the prompt.
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isLeavingRef = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isLeavingRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function leaveScreen() {
    isLeavingRef.current = true;
    navigation.goBack();
  }

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  const discardSheetProps = {
    isOpen: blockedAction !== null,
    title: 'Discard your changes?',
    message: 'What you changed here hasn’t been saved.',
    confirmLabel: 'Discard changes',
    cancelLabel: 'Keep editing',
    onConfirm: discardChanges,
    onClose: () => setBlockedAction(null),
  };
  return { discardSheetProps, leaveScreen };
}
