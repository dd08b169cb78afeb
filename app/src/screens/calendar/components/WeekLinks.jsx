import { canOverrideWeek, formatWeekRange } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow, Note } from '../../../components/index.js';
import { useCheckInWeek } from '../../../hooks/usePlan.js';
import { usePremiumGate } from '../../../hooks/usePremium.js';
import { useToday } from '../../../hooks/useToday.js';

export function WeekLinks({ week, weekOffset }) {
  const navigation = useNavigation();
  const runWithPremium = usePremiumGate();
  const { week: checkInWeek } = useCheckInWeek();
  const canOverride = canOverrideWeek(week, useToday());
  // An overdue check-in also shows on the current week, which it is about to change.
  const canCheckIn = checkInWeek !== undefined && (checkInWeek.id === week.id || weekOffset === 0);
  const hasAdjustments = week.adjustments.length > 0;
  const isProvisional = checkInWeek !== undefined && checkInWeek.id < week.id;
  if (!canOverride && !canCheckIn && !hasAdjustments) return null;

  const openPremiumRoute = (routeName, weekId) =>
    runWithPremium(() => navigation.navigate(routeName, { weekId }));

  return (
    <>
      <ListCard>
        {canOverride && (
          <ListRow
            icon="options"
            color="freeze"
            title={weekOffset === 0 ? 'This week is different' : 'Next week is different'}
            subtitle="Travelling, busy or ill"
            onPress={() => openPremiumRoute('WeekOverride', week.id)}
          />
        )}
        {canCheckIn && (
          <ListRow
            icon="clipboard"
            color="success"
            title="Weekly check-in"
            subtitle={`Tell us how ${formatWeekRange(checkInWeek.startDate)} went`}
            onPress={() => openPremiumRoute('CheckIn', checkInWeek.id)}
          />
        )}
        {hasAdjustments && (
          <ListRow
            icon="trending-up"
            title="Week changes"
            subtitle="What changed, and why"
            onPress={() => navigation.navigate('WeekChanges', { weekId: week.id })}
          />
        )}
      </ListCard>
      {isProvisional && <Note>Your next check-in can still adjust these sessions.</Note>}
    </>
  );
}
