import { getMealName, isExtras } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile, PressableScale } from '../../../components/index.js';
import { SIZES, SPACING } from '../../../theme/index.js';
import { useMealBatch } from '../hooks/useMealBatch.js';
import { formatMealStatus } from '../mealText.js';
import { MealAlternatives } from './MealAlternatives.jsx';
import { MealHeading } from './MealHeading.jsx';

/** Opens a `meal` that has food. */
export const MealRow = memo(function MealRow({ meal, isNext = false }) {
  const navigation = useNavigation();
  const batch = useMealBatch(meal);
  const { date, slot } = meal;

  return (
    <View>
      <MealHeading
        meal={meal}
        title={getMealName(meal)}
        subtitle={formatMealStatus(meal, batch)}
        onPress={() => navigation.navigate('Meal', { date, slot })}
      >
        {isExtras(meal) && (
          <PressableScale
            aria-label={`Add food to ${slot}`}
            onPress={() => navigation.navigate('AddFood', { date, slot })}
            style={styles.addButton}
          >
            <IconTile icon="add" color="success" size={36} />
          </PressableScale>
        )}
      </MealHeading>
      {isNext && <MealAlternatives meal={meal} style={styles.alternatives} />}
    </View>
  );
});

const styles = StyleSheet.create({
  addButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  alternatives: { paddingBottom: SPACING.md },
});
