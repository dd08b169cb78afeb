import { listIngredientPictures } from '@kilomile/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { DishPicture, FoodImage } from '../../../components/index.js';
import { RADIUS, SPACING, createTint, useTheme } from '../../../theme/index.js';

// Offsets from the centre, for the ingredients in order of importance.
const INGREDIENT_LAYOUTS = [
  { x: -104, y: 28, size: 60, rotate: '-14deg' },
  { x: 102, y: 34, size: 54, rotate: '12deg' },
  { x: -88, y: -42, size: 42, rotate: '10deg' },
  { x: 76, y: -44, size: 36, rotate: '-12deg' },
];

/** The dish of `meal` among its main ingredients. `children` sit in the top right corner. */
export function RecipeHeader({ meal, ingredients, children }) {
  const { colors, shadows } = useTheme();
  const pictures = listIngredientPictures(meal, ingredients).slice(0, INGREDIENT_LAYOUTS.length);
  return (
    <LinearGradient
      colors={[createTint(colors.successFill, 0.22), createTint(colors.runFill, 0.18)]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.header}
    >
      <View style={[styles.plate, { backgroundColor: colors.card, boxShadow: shadows.card }]}>
        <DishPicture meal={meal} size={84} />
      </View>
      {pictures.map((picture, index) => {
        const { x, y, size, rotate } = INGREDIENT_LAYOUTS[index];
        const transform = [{ translateX: x }, { translateY: y }, { rotate }];
        return (
          <View key={picture} style={[styles.ingredient, { transform }]}>
            <FoodImage picture={picture} size={size} />
          </View>
        );
      })}
      <View style={styles.corner}>{children}</View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    height: 156,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  plate: { padding: SPACING.lg, borderRadius: RADIUS.round },
  ingredient: { position: 'absolute' },
  corner: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
