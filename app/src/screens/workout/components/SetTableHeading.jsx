import { isLoadedExercise } from '@kilomile/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';
import { setTableStyles } from './setTableStyles.js';

const REP_UNIT_HEADINGS = { rep: 'Reps', second: 'Sec', metre: 'm' };
const TEXT_PROPS = { variant: 'overline', color: 'textSecondary', maxFontSizeMultiplier: 1 };

export const SetTableHeading = memo(function SetTableHeading({ exercise, weightUnit, isAssisted }) {
  const sign = isAssisted ? '−' : '+';

  return (
    <View aria-hidden style={[setTableStyles.row, styles.heading]}>
      <AppText {...TEXT_PROPS} style={setTableStyles.number}>
        Set
      </AppText>
      <AppText {...TEXT_PROPS} style={setTableStyles.previous}>
        Last time
      </AppText>
      <AppText {...TEXT_PROPS} align="center" style={setTableStyles.load}>
        {isLoadedExercise(exercise) ? weightUnit : `${sign} ${weightUnit}`}
      </AppText>
      <AppText {...TEXT_PROPS} align="center" style={setTableStyles.reps}>
        {REP_UNIT_HEADINGS[exercise.repUnit]}
      </AppText>
      <View style={setTableStyles.check} />
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.md, paddingBottom: 6 },
});
