import { findRecipe, isMenuDate } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, ConfirmSheet, IconButton, Row } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { SPACING } from '../../../theme/index.js';
import { useAnotherDish } from '../hooks/useMenuRequest.js';
import { RecipeSheet } from './RecipeSheet.jsx';

/** The row of buttons under a meal. `children` join its end. */
export function MealActions({ meal, children }) {
  const navigation = useNavigation();
  const [isRecipeOpen, setIsRecipeOpen] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const [requestAnotherDish, isLoading] = useAnotherDish(meal);
  const { date, slot } = meal;
  const recipe = findRecipe(meal.recipeId);
  const canReplaceDish = isMenuDate(date, useToday()) && !meal.checked;

  function confirmAnotherDish() {
    setIsConfirming(false);
    requestAnotherDish();
  }

  const mainAction = recipe
    ? { label: 'Recipe', icon: 'book-outline', onPress: () => setIsRecipeOpen(true) }
    : {
        label: 'Add food',
        icon: 'add',
        onPress: () => navigation.navigate('AddFood', { date, slot }),
      };

  return (
    <>
      <Row>
        <Button
          {...mainAction}
          aria-label={`${mainAction.label} for ${slot}`}
          variant="secondary"
          isCompact
          isLoading={isLoading}
          style={styles.mainButton}
        />
        {canReplaceDish && (
          <IconButton
            icon="shuffle"
            label={`Another dish for ${slot}`}
            fill="input"
            isDisabled={isLoading}
            onPress={meal.isEdited ? () => setIsConfirming(true) : requestAnotherDish}
          />
        )}
        {children}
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
  mainButton: { flex: 1, paddingHorizontal: SPACING.sm },
});
