import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Banner, Button } from '../../components/index.js';
import { useDispatchOperation } from '../../hooks/useDispatchOperation.js';
import { ExactAlarmBanner } from '../reminders/components/ExactAlarmBanner.jsx';
import { useNotices } from './useNotices.js';

const PRESENTATIONS_BY_KIND = {
  checkIn: {
    icon: 'clipboard',
    color: 'success',
    actionLabel: 'Start check-in',
    openSubject: (navigation, { weekId }) => navigation.navigate('CheckIn', { weekId }),
  },
  recovery: {
    icon: 'warning',
    color: 'danger',
    actionLabel: 'Open calendar',
    openSubject: (navigation, { date }) =>
      navigation.popTo('Tabs', { screen: 'Calendar', params: { date } }),
  },
  premiumEnding: {
    icon: 'hourglass',
    color: 'run',
    actionLabel: 'See subscription',
    openSubject: (navigation) => navigation.navigate('Subscription'),
  },
  premiumEnded: {
    icon: 'lock-closed',
    color: 'assistant',
    actionLabel: 'See subscription',
    openSubject: (navigation) => navigation.navigate('Subscription'),
  },
  restTimer: { icon: 'timer', color: 'lift' },
};

/** `placement` is 'today' or 'workout'. Memoised, so that logging a set evaluates no rule. */
export const Notices = memo(function Notices({ placement }) {
  const navigation = useNavigation();
  const dispatchOperation = useDispatchOperation();
  const notices = useNotices(placement);

  if (placement === 'workout' && notices.length === 0) return <ExactAlarmBanner isDismissible />;
  return notices.map((notice) => {
    const { icon, color, actionLabel, openSubject } = PRESENTATIONS_BY_KIND[notice.kind];
    return (
      <Banner
        key={notice.id}
        icon={icon}
        color={color}
        title={notice.title}
        message={notice.message}
        onDismiss={() =>
          dispatchOperation('dismissNotice', { noticeId: notice.id, date: notice.date })
        }
      >
        {openSubject && (
          <Button
            label={actionLabel}
            variant="secondary"
            isCompact
            onPress={() => openSubject(navigation, notice)}
          />
        )}
      </Banner>
    );
  });
});
