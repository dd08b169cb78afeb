import { addDays, formatRelativeDay } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import { AppText, Field, IconButton, Row } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { RADIUS, SPACING, useTheme } from '../../../theme/index.js';

/** Steps through the days up to today. */
export function PastDayField({ label, value, onChange }) {
  const { colors } = useTheme();
  const today = useToday();

  return (
    <Field label={label}>
      <Row style={[styles.track, { backgroundColor: colors.input }]}>
        <IconButton
          icon="chevron-back"
          label="Day before"
          fill="transparent"
          onPress={() => onChange(addDays(value, -1))}
        />
        <AppText variant="button" align="center" aria-live="polite" style={styles.day}>
          {formatRelativeDay(value, today)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Day after"
          fill="transparent"
          isDisabled={value >= today}
          onPress={() => onChange(addDays(value, 1))}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  track: { padding: SPACING.xs, borderRadius: RADIUS.input },
  day: { flex: 1 },
});
