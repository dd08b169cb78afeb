import { findRecipe, isMenuDate } from '@kilomile/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ConfirmSheet, Divider, Row } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { SPACING } from '../../../theme/index.js';
import { useOpenPlatePhoto } from '../../assistant/hooks/useOpenPlatePhoto.js';
import { useAnotherDish } from '../hooks/useMenuRequest.js';
import { MealActionButton } from './MealActionButton.jsx';
import { RecipeSheet } from './RecipeSheet.jsx';

/** The buttons at the foot of a meal's card. `children` come first, away from the floating button. */
export function MealActions({ meal, children }) {
  const today = useToday();
  const openPlatePhoto = useOpenPlatePhoto();
  const [isRecipeOpen, setIsRecipeOpen] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const [requestAnotherDish, isLoading] = useAnotherDish(meal);
  const { date, slot } = meal;
  const recipe = findRecipe(meal.recipeId);

  function confirmAnotherDish() {
    setIsConfirming(false);
    requestAnotherDish();
  }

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
            isLoading={isLoading}
            onPress={meal.isEdited ? () => setIsConfirming(true) : requestAnotherDish}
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
          items={meal.items}
          onClose={() => setIsRecipeOpen(false)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title={`Replace your ${slot}?`}
        message="Another dish takes the place of this meal and the changes that you made to it."
        confirmLabel="Choose another dish"
        confirmVariant="primary"
        onConfirm={confirmAnotherDish}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACING.xs },
});
