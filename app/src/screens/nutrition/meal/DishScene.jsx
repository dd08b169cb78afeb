import { getMealPicture, listIngredientPictures, splitRecipeItems } from '@kilomile/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { FoodImage } from '../../../components/index.js';
import { RADIUS, SPACING, createTint, useTheme } from '../../../theme/index.js';

// Offsets from the centre, for the ingredients in order of importance.
const INGREDIENT_LAYOUTS = [
  { x: -104, y: 22, size: 62, rotate: '-14deg' },
  { x: 104, y: -20, size: 58, rotate: '12deg' },
  { x: 92, y: 44, size: 42, rotate: '-8deg' },
  { x: -90, y: -44, size: 42, rotate: '10deg' },
  { x: -142, y: -30, size: 28, rotate: '-20deg' },
  { x: 142, y: 32, size: 28, rotate: '18deg' },
];

/** The dish of `meal` among its ingredients, which repeat if there are few. `recipe` is optional. */
export function DishScene({ meal, recipe }) {
  const { colors, shadows } = useTheme();
  const items = recipe ? splitRecipeItems(recipe, meal.items).ingredients : meal.items;
  const pictures = listIngredientPictures({ ...meal, items });
  const layouts = INGREDIENT_LAYOUTS.slice(0, 2 * pictures.length);

  return (
    <LinearGradient
      colors={[createTint(colors.zone3, 0.28), createTint(colors.carbs, 0.2)]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.scene, meal.isSkipped && styles.skipped]}
    >
      <View style={[styles.rim, { backgroundColor: colors.card, boxShadow: shadows.floating }]}>
        <View style={[styles.plate, { borderColor: colors.track }]}>
          <FoodImage picture={getMealPicture(meal)} size={80} />
        </View>
      </View>
      {layouts.map(({ x, y, size, rotate }, index) => (
        <View
          key={index}
          style={[
            styles.ingredient,
            { transform: [{ translateX: x }, { translateY: y }, { rotate }] },
          ]}
        >
          <FoodImage picture={pictures[index % pictures.length]} size={size} />
        </View>
      ))}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  scene: { height: 152, alignItems: 'center', justifyContent: 'center' },
  skipped: { opacity: 0.4 },
  rim: { padding: SPACING.sm, borderRadius: RADIUS.round },
  plate: { padding: SPACING.md, borderWidth: 1, borderRadius: RADIUS.round },
  ingredient: { position: 'absolute' },
});
