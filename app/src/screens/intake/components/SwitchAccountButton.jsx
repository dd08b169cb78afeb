import { useState } from 'react';
import { Button, ConfirmSheet, formatEmail } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useAccount } from '../../../hooks/useRecords.js';
import { useAuthStore } from '../../../stores/AppContext.js';

export function SwitchAccountButton() {
  const { email } = useAccount();
  const [signOut] = useAsyncAction(useAuthStore((state) => state.signOut));
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label="Use another account"
        variant="text"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        icon="log-out"
        title="Use another account?"
        message={`You’re signed in as ${formatEmail(email)}. Signing out clears your answers so far.`}
        confirmLabel="Sign out"
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
