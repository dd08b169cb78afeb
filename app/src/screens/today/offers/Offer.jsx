import { Banner } from '../../../components/index.js';
import { useNoticeDismissal } from '../../../hooks/useNoticeDismissal.js';

/** A banner that stays dismissed on every phone. */
export function Offer({ noticeId, date, ...bannerProps }) {
  const [isDismissed, dismissNotice] = useNoticeDismissal(noticeId, date);
  return isDismissed ? null : <Banner {...bannerProps} onDismiss={dismissNotice} />;
}
