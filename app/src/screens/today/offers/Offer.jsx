import { Banner } from '../../../components/index.js';
import { useDispatchOperation } from '../../../hooks/useDispatchOperation.js';
import { useRecord } from '../../../hooks/useRecords.js';

/** A banner that stays dismissed on every phone. `date` is the day that it is about, if any. */
export function Offer({ noticeId, date, ...bannerProps }) {
  const isDismissed = useRecord('notice', noticeId) !== undefined;
  const dispatchOperation = useDispatchOperation();
  if (isDismissed) return null;

  return (
    <Banner
      {...bannerProps}
      onDismiss={() => dispatchOperation('dismissNotice', { noticeId, date })}
    />
  );
}
