import {
  WEEKDAY_NAMES,
  findUniformMinutes,
  getAvailableMinutes,
  toggleAvailableDay,
} from '@kilomile/domain';
import { useController } from 'react-hook-form';
import { FieldError, ListCard, SegmentedControl } from '../../../components/index.js';
import { DayRow } from '../components/DayRow.jsx';
import { SessionMix } from '../components/SessionMix.jsx';

const MINUTES_OPTIONS = [30, 45, 60, 90].map((value) => ({ value, label: `${value} min` }));

export function ScheduleStep({ form: { control }, answers }) {
  const { field: availableDays, fieldState } = useController({ control, name: 'availableDays' });
  const { field: minutesPerDay } = useController({ control, name: 'minutesPerDay' });
  const { field: minutesByDay } = useController({ control, name: 'minutesByDay' });

  function setUniformMinutes(minutes) {
    minutesPerDay.onChange(minutes);
    minutesByDay.onChange({});
  }

  return (
    <>
      <SegmentedControl
        label="Minutes for every day"
        options={MINUTES_OPTIONS}
        value={findUniformMinutes(answers)}
        onChange={setUniformMinutes}
      />
      <FieldError message={fieldState.error?.message} />
      <ListCard>
        {WEEKDAY_NAMES.map((dayName, index) => (
          <DayRow
            key={dayName}
            dayName={dayName}
            isAvailable={availableDays.value.includes(index)}
            minutes={getAvailableMinutes(answers, index)}
            onToggle={() => availableDays.onChange(toggleAvailableDay(availableDays.value, index))}
            onMinutesChange={(minutes) =>
              minutesByDay.onChange({ ...minutesByDay.value, [index]: minutes })
            }
          />
        ))}
      </ListCard>
      {answers.availableDays.length > 0 && <SessionMix answers={answers} />}
    </>
  );
}
