import { formatWeekday, listWeekDates } from '@kilomile/domain';
import { PressableScale, Row } from '../../../components/index.js';
import { useTheme } from '../../../theme/index.js';
import { DayLabel } from './DayLabel.jsx';

/** Chooses another date in the week of `value`. */
export function WeekdayPicker({ value, onChange }) {
  const { colors } = useTheme();

  return (
    <Row role="radiogroup" aria-label="Day" gap={null} justify="space-between">
      {listWeekDates(value).map((date) => (
        <PressableScale
          key={date}
          role="radio"
          aria-label={formatWeekday(date)}
          aria-checked={date === value}
          onPress={() => onChange(date)}
        >
          <DayLabel
            date={date}
            isHighlighted={date === value}
            style={{ backgroundColor: colors.input }}
          />
        </PressableScale>
      ))}
    </Row>
  );
}
