import { showToast } from '../../components/index.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useAuthStore, useServices } from '../../stores/AppContext.js';

/** Returns `[deleteAccount, isDeleting]`. */
export function useDeleteAccount() {
  const { api, shareService } = useServices();
  const token = useAuthStore((state) => state.credentials?.token);
  const endSession = useAuthStore((state) => state.endSession);

  return useAsyncAction(async () => {
    try {
      // Not authStore's sendRequest, which keeps the phone's database on a 401.
      await api.sendRequest({ method: 'DELETE', url: '/account', token });
    } catch (error) {
      // A 401 means that the account is already gone, as on a retry after a lost response.
      if (error.code !== 'unauthorized') throw error;
    }
    await endSession({ shouldDelete: true });
    shareService.deleteSharedFiles();
    showToast('Your account has been deleted');
  });
}
