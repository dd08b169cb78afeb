import { formatCount } from '@kilomile/domain';
import { ConfirmSheet, showToast } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useAuthStore } from '../../../stores/AppContext.js';

function describeResult(signedOutCount) {
  if (signedOutCount === 0) return 'No other phone was signed in';
  return `Signed out ${formatCount(signedOutCount, 'other phone')}`;
}

export function SignOutOthersSheet({ isOpen, onClose }) {
  const sendRequest = useAuthStore((state) => state.sendRequest);
  const [signOutOthers, isSigningOut] = useAsyncAction(async () => {
    const { signedOutCount } = await sendRequest({ url: '/auth/sign-out-others', data: {} });
    onClose();
    showToast(describeResult(signedOutCount));
  });

  return (
    <ConfirmSheet
      isOpen={isOpen}
      icon="phone-portrait"
      color="assistant"
      title="Sign out other phones?"
      message="This phone stays signed in. Any other will need a new code from your email, and keeps its unsent changes until then."
      confirmLabel="Yes, sign them out"
      confirmVariant="primary"
      isLoading={isSigningOut}
      onConfirm={signOutOthers}
      onClose={onClose}
    />
  );
}
