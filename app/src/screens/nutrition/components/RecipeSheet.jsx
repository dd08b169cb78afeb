import {
  formatFoodName,
  formatNumber,
  listSafetyNotes,
  splitRecipeItems,
  sumNutrients,
} from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  DishPicture,
  Note,
  Pill,
  Row,
  SectionLabel,
  Sheet,
  StatRow,
} from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';
import { ItemList } from './ItemList.jsx';
import { RawWeightsNote } from './RawWeightsNote.jsx';

export function RecipeSheet({ isOpen, recipe, items, onClose }) {
  const { ingredients, sides, substitutions, omittedFoods } = splitRecipeItems(recipe, items);
  const nutrients = sumNutrients(items);
  return (
    <Sheet
      isOpen={isOpen}
      title={recipe.name}
      subtitle={`${recipe.cuisine} · portioned for you`}
      onClose={onClose}
    >
      <Row gap="lg">
        <DishPicture meal={{ recipeId: recipe.id, items }} size={76} />
        <View style={styles.fill}>
          <StatRow
            align="left"
            stats={[
              { value: recipe.minutes, label: 'minutes' },
              { value: formatNumber(nutrients.kcal), label: 'kcal' },
              { value: `${formatNumber(nutrients.proteinG)} g`, label: 'protein' },
            ]}
          />
        </View>
      </Row>
      <SectionLabel>Ingredients</SectionLabel>
      <ItemList items={ingredients} />
      {omittedFoods.length > 0 && (
        <Note>{`Your meal leaves out: ${omittedFoods.map((food) => food.name).join('; ')}.`}</Note>
      )}
      {sides.length > 0 && <SectionLabel>With it</SectionLabel>}
      {sides.length > 0 && <ItemList items={sides} />}
      <RawWeightsNote items={items} />
      <SectionLabel>Method</SectionLabel>
      {substitutions.map(({ food, item }) => (
        <Note
          key={food.id}
          icon="swap-horizontal"
          color="assistant"
        >{`Use ${formatFoodName(item.food)} in place of the ${formatFoodName(food.name)}, and adjust the cooking time.`}</Note>
      ))}
      {recipe.steps.map((step, index) => (
        <Row key={step} gap="md" align="flex-start">
          <Pill label={String(index + 1)} color="success" style={styles.stepNumber} />
          <AppText style={styles.step}>{step}</AppText>
        </Row>
      ))}
      {listSafetyNotes(items).map((note) => (
        <Note key={note} icon="thermometer-outline">
          {note}
        </Note>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stepNumber: { minWidth: 28, justifyContent: 'center', paddingHorizontal: SPACING.xs },
  step: { flex: 1, paddingTop: 3 },
});
