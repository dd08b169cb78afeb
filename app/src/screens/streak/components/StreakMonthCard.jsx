import { formatCount, formatDate, listStreakMonthWeeks } from '@kilomile/domain';
import { AppText, Card, Pill, Row } from '../../../components/index.js';
import { StreakWeeks } from './StreakWeeks.jsx';

export function StreakMonthCard({
  streak,
  month: { startDate, activeDayCount, freezeCount },
  onOpenDay,
}) {
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <AppText role="heading" variant="heading">
          {formatDate(startDate, 'MMMM YYYY')}
        </AppText>
        <Row gap="xs">
          <Pill icon="flame" color="run" label={formatCount(activeDayCount, 'day')} />
          {freezeCount > 0 && <Pill icon="snow" color="freeze" label={`${freezeCount} frozen`} />}
        </Row>
      </Row>
      <StreakWeeks
        weeks={listStreakMonthWeeks(streak, startDate)}
        hasDayNumbers
        onOpenDay={onOpenDay}
      />
    </Card>
  );
}
