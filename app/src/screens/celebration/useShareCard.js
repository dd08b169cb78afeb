import { AppError } from '@kilomile/domain';
import { useRef } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../stores/AppContext.js';

export const IMAGE_WIDTH_PX = 1080;
const IMAGE_HEIGHT_PX = 1920;

/** `shareCard()` hands a picture of the view in `cardRef` to the system's share sheet. */
export function useShareCard({ kind, date }) {
  const { shareService } = useServices();
  const cardRef = useRef(null);

  const [shareCard, isSharing] = useAsyncAction(async () => {
    try {
      await shareService.shareView({
        fileName: `kilomile-${kind}-${date}.png`,
        view: cardRef.current,
        widthPx: IMAGE_WIDTH_PX,
        heightPx: IMAGE_HEIGHT_PX,
      });
    } catch (cause) {
      throw new AppError('share_failed', 'This phone couldn’t share the card.', { cause });
    }
  });
  return { cardRef, shareCard, isSharing };
}
