import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Note } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';
import { useSetActions } from '../WorkoutContext.js';
import { TableButton } from './TableButton.jsx';

export const HintList = memo(function HintList({ slot, note, firstTimeText, warmUpText }) {
  const { addWarmUps } = useSetActions();
  if (!note && !firstTimeText && !warmUpText) return null;

  return (
    <View style={styles.hints}>
      {note && (
        <Note icon="create-outline" color="text">
          {note}
        </Note>
      )}
      {firstTimeText && <Note icon="bulb-outline">{firstTimeText}</Note>}
      {warmUpText && (
        <TableButton
          accessibilityHint="Adds these as warm-up sets to check off"
          onPress={() => addWarmUps(slot)}
          style={styles.warmUp}
        >
          <View style={styles.warmUpText}>
            <Note icon="flame-outline">{warmUpText}</Note>
          </View>
          <AppText variant="captionStrong" color="lift">
            Add
          </AppText>
        </TableButton>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  hints: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    marginBottom: -SPACING.md,
    zIndex: 1,
  },
  warmUp: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: -SPACING.md,
    paddingVertical: SPACING.md,
  },
  warmUpText: { flex: 1 },
});
