import { formatHistoryDate } from '@kilomile/domain';
import { AppText, Row } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';

export function DateAxis({ points, style }) {
  const today = useToday();
  const dates = [...new Set([points[0].date, points.at(-1).date])];

  return (
    <Row justify={dates.length === 1 ? 'center' : 'space-between'} style={style}>
      {dates.map((date) => (
        <AppText key={date} variant="micro" color="textSecondary">
          {formatHistoryDate(date, today)}
        </AppText>
      ))}
    </Row>
  );
}
