import { getMealPicture, listIngredientPictures } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { FoodImage } from './FoodImage.jsx';

const INGREDIENT_SCALE = 0.55;

/** Takes either a `meal` or a `recipe`, and shows its dish with its main ingredient in a corner. */
export function DishPicture({ meal, recipe, size = 40 }) {
  const dish = meal ?? { recipeId: recipe.id, items: recipe.ingredients };
  const [ingredientPicture] = listIngredientPictures(dish);

  return (
    <View>
      <FoodImage picture={getMealPicture(dish)} size={size} />
      {ingredientPicture && (
        <View style={styles.ingredient}>
          <FoodImage picture={ingredientPicture} size={size * INGREDIENT_SCALE} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ingredient: { position: 'absolute', right: '-12%', bottom: '-6%' },
});
