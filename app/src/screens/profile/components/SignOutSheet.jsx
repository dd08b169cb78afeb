import { formatCount } from '@kilomile/domain';
import { ConfirmSheet } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useAuthStore, useRecordStore, useRecordingStore } from '../../../stores/AppContext.js';

const OPEN_RUN_MESSAGE =
  'Your run isn’t saved yet. Recording stops, and this phone keeps the run until you sign in here again.';

function describeSignOut(unsentCount) {
  if (unsentCount === 0) return 'Everything is saved to your account. Sign in again any time.';
  const changes = formatCount(unsentCount, 'unsent change');
  return `This phone keeps your ${changes} until you sign in here again. Your other phones won’t be up to date before then.`;
}

export function SignOutSheet({ isOpen, onClose }) {
  const unsentCount = useRecordStore((state) => state.pendingOperations.length);
  const [signOut, isSigningOut] = useAsyncAction(useAuthStore((state) => state.signOut));
  const hasOpenRun = useRecordingStore((state) => state.openRun !== null);
  const hasUnsentChanges = unsentCount > 0 || hasOpenRun;

  return (
    <ConfirmSheet
      isOpen={isOpen}
      icon={hasUnsentChanges ? 'cloud-offline' : 'log-out'}
      color={hasUnsentChanges ? 'run' : 'lift'}
      title="Sign out?"
      message={hasOpenRun ? OPEN_RUN_MESSAGE : describeSignOut(unsentCount)}
      confirmLabel={hasUnsentChanges ? 'Sign out anyway' : 'Yes, sign out'}
      confirmVariant={hasUnsentChanges ? 'danger' : 'primary'}
      isLoading={isSigningOut}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
