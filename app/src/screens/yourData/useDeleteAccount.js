import { showToast } from '../../components/index.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useAuthStore } from '../../stores/AppContext.js';

/** Returns `[deleteAccount, isDeleting]`. */
export function useDeleteAccount() {
  const deleteAccount = useAuthStore((state) => state.deleteAccount);

  return useAsyncAction(async () => {
    await deleteAccount();
    showToast('Your account has been deleted');
  });
}
