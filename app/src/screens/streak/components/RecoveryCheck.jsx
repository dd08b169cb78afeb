import { RECOVERY_FEELINGS, formatWeekday } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Note, PressableScale, Row } from '../../../components/index.js';
import { useDispatchOperation } from '../../../hooks/useDispatchOperation.js';
import { useRecord } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useServices } from '../../../stores/AppContext.js';
import { useStreak } from '../../../stores/useStreak.js';
import { PULSE_INTENSITY, RADIUS, SPACING, useTheme } from '../../../theme/index.js';

const ICONS_BY_FEELING = { fresh: 'battery-full', okay: 'battery-half', sore: 'bandage' };

/** One tap makes `date`, a planned rest day, count for the streak. */
export function RecoveryCheck({ date }) {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const dispatchOperation = useDispatchOperation();
  const isToday = date === useToday();
  const question = isToday
    ? 'How does your body feel?'
    : `${formatWeekday(date)} was a rest day. How did you feel?`;
  const recoveryCheck = useRecord('recoveryCheck', date);
  const isActiveDay = useStreak()?.lastActiveDate === date;

  function logFeeling(feeling) {
    haptics.playPulse(PULSE_INTENSITY.confirmation);
    dispatchOperation('logRecoveryCheck', { date, feeling });
  }

  return (
    <View style={styles.check}>
      <AppText variant="bodyStrong">{question}</AppText>
      <Row role="radiogroup" aria-label={question}>
        {Object.entries(RECOVERY_FEELINGS).map(([feeling, { label }]) => {
          const isSelected = feeling === recoveryCheck?.feeling;
          return (
            <PressableScale
              key={feeling}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => logFeeling(feeling)}
              style={[
                styles.option,
                { backgroundColor: isSelected ? colors.primary : colors.input },
              ]}
            >
              <Icon name={ICONS_BY_FEELING[feeling]} color={isSelected ? 'onPrimary' : 'lift'} />
              <AppText variant="captionStrong" color={isSelected ? 'onPrimary' : 'text'}>
                {label}
              </AppText>
            </PressableScale>
          );
        })}
      </Row>
      <View aria-live="polite">
        {recoveryCheck && (
          <Note icon="checkmark-circle" color="success">
            {`Today counts. ${RECOVERY_FEELINGS[recoveryCheck.feeling].advice}`}
          </Note>
        )}
        {!recoveryCheck && !isActiveDay && (
          <Note icon="flame-outline">One tap, and the day counts for your streak.</Note>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  check: { alignSelf: 'stretch', gap: SPACING.md },
  option: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
});
