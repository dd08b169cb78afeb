import { hasItems } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, DishPicture, PressableScale, Row } from '../../../components/index.js';
import { SPACING, useTheme } from '../../../theme/index.js';
import { ExclusionWarning } from './ExclusionWarning.jsx';
import { MealCheckbox } from './MealCheckbox.jsx';

/** A meal's checkbox beside a button with its `title`, `subtitle` and `trailing`, then `children`. */
export function MealHeading({
  meal,
  title,
  subtitle,
  trailing,
  hasWarning = true,
  children,
  ...pressableProps
}) {
  const { isLargeText } = useTheme();

  return (
    <Row gap="xs" style={styles.heading}>
      <MealCheckbox meal={meal} />
      <PressableScale style={styles.button} {...pressableProps}>
        {hasItems(meal) && !isLargeText && (
          <View style={meal.isSkipped && styles.skippedPicture}>
            <DishPicture meal={meal} />
          </View>
        )}
        <View style={styles.text}>
          <AppText
            variant="bodyStrong"
            color={meal.isSkipped ? 'textSecondary' : 'text'}
            numberOfLines={4}
          >
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
          {hasWarning && <ExclusionWarning items={meal.items} />}
        </View>
        {trailing}
      </PressableScale>
      {children}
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
  skippedPicture: { opacity: 0.4 },
  text: { flex: 1 },
});
