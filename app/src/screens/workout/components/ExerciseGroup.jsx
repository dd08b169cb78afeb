import { describeSuperset, getRestSec } from '@kilomile/domain';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, DividedList } from '../../../components/index.js';
import { useRecord } from '../../../hooks/useRecords.js';
import { SPACING, useTheme } from '../../../theme/index.js';

/** The card of one exercise or one superset. `onOpened` receives its offset each time it opens. */
export function ExerciseGroup({ group, restSec, isOpen = false, onOpened, children }) {
  const { colors } = useTheme();
  const wasOpenRef = useRef(false);
  const lastSlot = group.at(-1);
  const preference = useRecord('exercisePreference', lastSlot.exerciseId);
  const isSuperset = group.length > 1;

  function handleLayout(event) {
    if (isOpen && !wasOpenRef.current) onOpened?.(event.nativeEvent.layout.y);
    wasOpenRef.current = isOpen;
  }

  return (
    <Card
      isFlush
      onLayout={handleLayout}
      style={isSuperset && [styles.superset, { borderLeftColor: colors.assistant }]}
    >
      {isSuperset && (
        <AppText variant="overline" color="assistant" style={styles.label}>
          {describeSuperset(group, restSec ?? getRestSec(lastSlot, preference))}
        </AppText>
      )}
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  superset: { borderLeftWidth: 3 },
  label: { paddingHorizontal: SPACING.md, paddingTop: 10, paddingBottom: 6 },
});
