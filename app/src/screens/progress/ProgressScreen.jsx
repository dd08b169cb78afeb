import { PROGRESS_PERIODS } from '@kilomile/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Screen, ScreenHeader, SegmentedControl } from '../../components/index.js';
import { SCREEN_MARGIN, SPACING } from '../../theme/index.js';
import { ProgressCards } from './components/ProgressCards.jsx';
import { WeighInSheet } from './components/WeighInSheet.jsx';

const PERIOD_OPTIONS = Object.entries(PROGRESS_PERIODS).map(([value, { label }]) => ({
  value,
  label,
}));

export function ProgressScreen() {
  const [periodId, setPeriodId] = useState('quarter');
  const [isWeighInOpen, setIsWeighInOpen] = useState(false);

  const header = (
    <>
      <ScreenHeader title="Progress" hasBackButton>
        <Button
          label="Weigh in"
          icon="add"
          variant="secondary"
          isCompact
          onPress={() => setIsWeighInOpen(true)}
        />
      </ScreenHeader>
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={periodId}
        onChange={setPeriodId}
        style={styles.periods}
      />
    </>
  );

  return (
    <Screen header={header} isRefreshable>
      <ProgressCards periodId={periodId} />
      <WeighInSheet isOpen={isWeighInOpen} onClose={() => setIsWeighInOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  periods: { marginHorizontal: SCREEN_MARGIN, marginTop: SPACING.xs, marginBottom: SPACING.sm },
});
