import { WEEKDAY_NAMES, getAvailableMinutes, summarizeSchedule } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText, Icon, PressableScale, Row } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { SPACING } from '../../../theme/index.js';
import { TrainingDayTile } from './TrainingDayTile.jsx';

export function TrainingDaysButton() {
  const navigation = useNavigation();
  const profile = useProfile();

  return (
    <PressableScale
      aria-label="Training days"
      accessibilityHint={summarizeSchedule(profile)}
      onPress={() => navigation.navigate('EditAnswers', { stepId: 'schedule' })}
      style={styles.button}
    >
      <Row justify="space-between">
        <AppText variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1.5}>
          Training days and minutes
        </AppText>
        <Icon name="chevron-forward" size={18} color="onPrimary" />
      </Row>
      <Row gap="xs" align="stretch">
        {WEEKDAY_NAMES.map((dayName, index) => (
          <TrainingDayTile
            key={dayName}
            dayName={dayName}
            isAvailable={profile.availableDays.includes(index)}
            minutes={getAvailableMinutes(profile, index)}
          />
        ))}
      </Row>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { gap: SPACING.sm },
});
