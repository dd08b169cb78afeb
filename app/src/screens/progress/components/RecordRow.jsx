import { formatHistoryDate } from '@kilomile/domain';
import { AppText, ListRow } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';

export function RecordRow({ title, date, value, color, ...rowProps }) {
  const dateText = formatHistoryDate(date, useToday());

  return (
    <ListRow
      accessible
      role="group"
      aria-label={`${title}: ${value}, ${dateText}`}
      color={color}
      title={title}
      subtitle={dateText}
      trailing={
        <AppText variant="figureSmall" color={color}>
          {value}
        </AppText>
      }
      {...rowProps}
    />
  );
}
