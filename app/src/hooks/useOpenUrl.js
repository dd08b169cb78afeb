import { AppError } from '@kilomile/domain';
import { useServices } from '../stores/AppContext.js';
import { useAsyncAction } from './useAsyncAction.js';

/** Returns `openUrl(url)`, which shows the Error sheet if no app on the phone can open it. */
export function useOpenUrl() {
  const { device } = useServices();

  const [openUrl] = useAsyncAction(async (url) => {
    try {
      await device.openUrl(url);
    } catch (cause) {
      throw new AppError('link_failed', `This phone couldn’t open ${url}`, { cause });
    }
  });
  return openUrl;
}
