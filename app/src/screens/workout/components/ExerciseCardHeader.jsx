import { describeSlotEffort } from '@kilomile/domain';
import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, PressableScale, Row } from '../../../components/index.js';
import { SPACING, createTint, useTheme } from '../../../theme/index.js';
import { ExerciseTitle } from './ExerciseTitle.jsx';

export const ExerciseCardHeader = memo(function ExerciseCardHeader(props) {
  const { slot, exercise, restrictedAreas, onShowSheet } = props;
  const { colors } = useTheme();

  return (
    <Row style={[styles.header, { backgroundColor: createTint(colors.lift, 0.08) }]}>
      <PressableScale
        accessibilityHint="Shows the technique and your history"
        onPress={() => onShowSheet('technique', slot)}
        style={styles.title}
      >
        <ExerciseTitle
          exercise={exercise}
          details={describeSlotEffort(slot, exercise)}
          restrictedAreas={restrictedAreas}
          isOpen
        />
      </PressableScale>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${exercise.name}`}
        fill="transparent"
        color="textSecondary"
        onPress={() => onShowSheet('options', slot)}
      />
    </Row>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  header: { gap: 0, paddingVertical: SPACING.md, paddingLeft: SPACING.md },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
});
