import { findRecipe, isMenuDate } from '@kilomile/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Divider, Row, Sheet } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { SPACING } from '../../../theme/index.js';
import { useOpenPlatePhoto } from '../../assistant/hooks/useOpenPlatePhoto.js';
import { DishChoices } from '../menus/DishChoices.jsx';
import { RecipeSheet } from '../menus/RecipeSheet.jsx';
import { MealActionButton } from './MealActionButton.jsx';

/** The buttons at the foot of a meal's card. `children` come first, away from the floating button. */
export function MealActions({ meal, children }) {
  const today = useToday();
  const openPlatePhoto = useOpenPlatePhoto();
  const [isRecipeOpen, setIsRecipeOpen] = useState(false);
  const [isChoosing, setIsChoosing] = useState(false);
  const { date, slot } = meal;
  const recipe = findRecipe(meal.recipeId);

  return (
    <>
      <Divider />
      <Row gap="xs" style={styles.actions}>
        {children}
        {recipe && (
          <MealActionButton
            icon="book-outline"
            label="Recipe"
            aria-label={`Recipe for ${slot}`}
            onPress={() => setIsRecipeOpen(true)}
          />
        )}
        {isMenuDate(date, today) && !meal.checked && (
          <MealActionButton
            icon="shuffle"
            label="Another dish"
            aria-label={`Another dish for ${slot}`}
            onPress={() => setIsChoosing(true)}
          />
        )}
        <MealActionButton
          icon="camera-outline"
          label="Photo"
          aria-label={`Photograph ${slot}`}
          onPress={() => openPlatePhoto({ date, slot })}
        />
      </Row>
      {recipe && (
        <RecipeSheet
          isOpen={isRecipeOpen}
          recipe={recipe}
          meal={meal}
          onClose={() => setIsRecipeOpen(false)}
        />
      )}
      <Sheet
        isOpen={isChoosing}
        isTall
        title={`Another ${slot}`}
        subtitle="Portioned to fit your day"
        onClose={() => setIsChoosing(false)}
      >
        <DishChoices meal={meal} onChosen={() => setIsChoosing(false)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACING.xs },
});
