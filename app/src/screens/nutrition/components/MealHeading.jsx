import { StyleSheet, View } from 'react-native';
import { AppText, PressableScale, Row } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';
import { ExclusionWarning } from './ExclusionWarning.jsx';
import { MealCheckbox } from './MealCheckbox.jsx';

/** A meal's checkbox beside a button with its `title`, `subtitle` and `trailing` element. */
export function MealHeading({
  meal,
  title,
  subtitle,
  trailing,
  hasWarning = true,
  ...pressableProps
}) {
  return (
    <Row gap="xs" style={styles.heading}>
      <MealCheckbox meal={meal} />
      <PressableScale style={styles.button} {...pressableProps}>
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
          {hasWarning && <ExclusionWarning items={meal.items} />}
        </View>
        {trailing}
      </PressableScale>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginLeft: -10 },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
