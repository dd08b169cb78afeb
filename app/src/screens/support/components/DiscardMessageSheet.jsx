import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from '../../../components/index.js';

/** Asks before the screen closes while it `hasUnsentText`. */
export function DiscardMessageSheet({ hasUnsentText }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasUnsentText, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title="Discard your message?"
      message="It hasn’t been sent yet."
      confirmLabel="Discard"
      cancelLabel="Keep writing"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
