import {
  describeExerciseEquipment,
  rankAlternatives,
  summarizeSlot,
  swapSlotExercise,
} from '@kilomile/domain';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  Divider,
  EmptyState,
  ExerciseTile,
  ListRow,
  Note,
  Pill,
  SegmentedControl,
} from '../../../components/index.js';
import { useLiftingContext } from '../../../hooks/usePlan.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { SCREEN_MARGIN, SPACING } from '../../../theme/index.js';
import { useExerciseLimits } from '../useExerciseLimits.js';

const SCOPE_OPTIONS = [
  { value: 'once', label: 'This workout' },
  { value: 'permanent', label: 'From now on' },
];

export function SwapOptions({ session, slot, hasLogs, isDisabled, onSwap }) {
  const profile = useProfile();
  const limits = useExerciseLimits(session);
  const liftingContext = useLiftingContext(session.date);
  const [scope, setScope] = useState('once');
  const alternatives = rankAlternatives({ slot, session, profile, ...limits });
  const isPlanned = session.weekId !== null && slot.origin !== 'added';

  function renderAlternative({ item: exercise, index }) {
    const swappedSlot = swapSlotExercise({ slot, exercise, liftingContext });
    const equipment = describeExerciseEquipment(exercise);
    return (
      <ListRow
        leading={<ExerciseTile exercise={exercise} />}
        title={exercise.name}
        subtitle={`${summarizeSlot(swappedSlot, profile)} · ${equipment}`}
        trailing={index === 0 ? <Pill label="Best" color="success" /> : undefined}
        disabled={isDisabled}
        onPress={() => onSwap({ slot, swappedSlot, isPermanent: scope === 'permanent' })}
      />
    );
  }

  return (
    <>
      <View style={styles.settings}>
        {isPlanned && (
          <SegmentedControl
            label="Swap for"
            options={SCOPE_OPTIONS}
            value={scope}
            onChange={setScope}
          />
        )}
        {hasLogs && <Note>Logged sets stay. Only the others are swapped.</Note>}
      </View>
      <FlatList
        data={alternatives}
        renderItem={renderAlternative}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title="No close match"
            message="Nothing similar suits your equipment and injuries. You can remove this exercise and add another."
          />
        }
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  settings: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  list: { paddingHorizontal: SCREEN_MARGIN },
});
