import { canOverrideWeek } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow, Note } from '../../../components/index.js';
import { useCheckInWeek, useHasCurrentPlan } from '../../../hooks/usePlan.js';
import { usePremiumGate } from '../../../hooks/usePremium.js';
import { useToday } from '../../../hooks/useToday.js';
import { CheckInLink } from '../../checkIn/components/CheckInLink.jsx';
import { WeekChangesLink } from '../../checkIn/components/WeekChangesLink.jsx';
import { PlanLink } from '../../plan/components/PlanLink.jsx';

export function WeekLinks({ week, weekOffset }) {
  const navigation = useNavigation();
  const runWithPremium = usePremiumGate();
  const today = useToday();
  const { week: checkInWeek, isDue } = useCheckInWeek();
  const hasCurrentPlan = useHasCurrentPlan();
  const canOverride = canOverrideWeek(week, today);
  // An overdue check-in also shows on the current week, which it is about to change.
  const canCheckIn =
    checkInWeek?.startDate <= today && (checkInWeek.id === week.id || weekOffset === 0);
  const hasAdjustments = week.adjustments.length > 0;
  const isProvisional = checkInWeek !== undefined && checkInWeek.id < week.id;
  if (!hasCurrentPlan && !canCheckIn && !hasAdjustments) return null;

  const openOverride = () => navigation.navigate('WeekOverride', { weekId: week.id });

  return (
    <>
      <ListCard>
        {hasCurrentPlan && <PlanLink />}
        {canOverride && (
          <ListRow
            icon="options"
            color="freeze"
            title={weekOffset === 0 ? 'This week is different' : 'Next week is different'}
            subtitle="Traveling, busy or sick"
            onPress={() => runWithPremium(openOverride)}
          />
        )}
        {canCheckIn && <CheckInLink week={checkInWeek} isDue={isDue} />}
        {hasAdjustments && <WeekChangesLink week={week} />}
      </ListCard>
      {isProvisional && <Note>Your next check-in can still adjust these sessions.</Note>}
    </>
  );
}
