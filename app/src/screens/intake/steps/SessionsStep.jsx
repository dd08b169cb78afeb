import { WEEKDAY_NAMES, getPlannedCounts, toggleAvailableDay } from '@kilomile/domain';
import { useController } from 'react-hook-form';
import {
  AppText,
  Button,
  Chip,
  FormField,
  ListCard,
  Row,
  SectionLabel,
} from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { SessionCountRow } from '../components/SessionCountRow.jsx';
import { SessionMix } from '../components/SessionMix.jsx';
import { setAnswers } from '../setAnswers.js';
import { usePlannedAerobicNouns } from '../usePlannedAerobicNouns.js';

const SUGGESTED_ANSWERS = { liftsPerWeek: null, runsPerWeek: null };

export function SessionsStep({ form, answers }) {
  const { control } = form;
  const today = useToday();
  const nouns = usePlannedAerobicNouns(answers);
  const { field: doubleDays } = useController({ control, name: 'doubleSessionDays' });
  const planned = getPlannedCounts(answers, today);
  const suggested = getPlannedCounts({ ...answers, ...SUGGESTED_ANSWERS }, today);
  const hasOwnCount = answers.liftsPerWeek !== null || answers.runsPerWeek !== null;

  return (
    <>
      <ListCard>
        <FormField
          as={SessionCountRow}
          control={control}
          name="liftsPerWeek"
          title="Lifts"
          plannedCount={planned.liftCount}
          suggestedCount={suggested.liftCount}
        />
        <FormField
          as={SessionCountRow}
          control={control}
          name="runsPerWeek"
          title={`${nouns.label}s`}
          plannedCount={planned.runCount}
          suggestedCount={suggested.runCount}
        />
      </ListCard>
      <SectionLabel>Two sessions a day</SectionLabel>
      <AppText variant="caption" color="textSecondary">
        {`Select the days that can hold both a lift and a ${nouns.session}. They share that day’s minutes.`}
      </AppText>
      <Row isWrapping>
        {answers.availableDays.map((day) => (
          <Chip
            key={day}
            label={WEEKDAY_NAMES[day]}
            isSelected={doubleDays.value.includes(day)}
            onPress={() => doubleDays.onChange(toggleAvailableDay(doubleDays.value, day))}
          />
        ))}
      </Row>
      <SessionMix answers={answers} />
      {hasOwnCount && (
        <Button
          label="Use our suggestion"
          variant="text"
          isCompact
          onPress={() => setAnswers(form, SUGGESTED_ANSWERS)}
        />
      )}
    </>
  );
}
