import { REST_STEP_SEC, adjustRestSec } from '@kilomile/domain';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/index.js';
import { useRestTimerStore } from '../../../stores/AppContext.js';
import { SPACING, useTheme } from '../../../theme/index.js';

const ADJUSTMENTS = [
  { stepCount: -1, label: `−${REST_STEP_SEC}`, description: `Rest ${REST_STEP_SEC} seconds less` },
  { stepCount: 1, label: `+${REST_STEP_SEC}`, description: `Rest ${REST_STEP_SEC} seconds more` },
];

export const RestButtons = memo(function RestButtons({ restSec }) {
  const { colors } = useTheme();
  const adjustRest = useRestTimerStore((state) => state.adjustRest);
  const stopRest = useRestTimerStore((state) => state.stopRest);

  return (
    <>
      {ADJUSTMENTS.map(({ stepCount, label, description }) => (
        <Button
          key={label}
          label={label}
          aria-label={description}
          isCompact
          isDisabled={adjustRestSec(restSec, stepCount) === restSec}
          onPress={() => adjustRest(stepCount)}
          style={[styles.button, { backgroundColor: colors.onPrimaryOverlay }]}
        />
      ))}
      <Button
        label="Skip"
        aria-label="Skip rest"
        variant="onPrimary"
        isCompact
        onPress={stopRest}
        style={styles.button}
      />
    </>
  );
});

const styles = StyleSheet.create({
  button: { minWidth: 60, paddingHorizontal: SPACING.xs, boxShadow: [] },
});
