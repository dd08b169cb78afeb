import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useToday } from '../../hooks/useToday.js';
import { useAuthStore, useServices } from '../../stores/AppContext.js';

// Excel reads a CSV file as UTF-8 only if it starts with this.
const BYTE_ORDER_MARK = '\uFEFF';

export function useDataExports() {
  const { shareService } = useServices();
  const sendRequestAfterQueue = useAuthStore((state) => state.sendRequestAfterQueue);
  const today = useToday();

  const [exportAccount, isExportingAccount] = useAsyncAction(async () => {
    const accountData = await sendRequestAfterQueue({ method: 'GET', url: '/account/export' });
    await shareService.shareFile({
      fileName: `kilomile-${today}.json`,
      mimeType: 'application/json',
      text: JSON.stringify(accountData),
    });
  });

  const [exportTrainingLog, isExportingTrainingLog] = useAsyncAction(async () => {
    const csv = await sendRequestAfterQueue({ method: 'GET', url: '/account/training-log' });
    await shareService.shareFile({
      fileName: `kilomile-training-log-${today}.csv`,
      mimeType: 'text/csv',
      text: BYTE_ORDER_MARK + csv,
    });
  });

  return { exportAccount, isExportingAccount, exportTrainingLog, isExportingTrainingLog };
}
