import { formatFoodName, listSafetyNotes } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import { AppText, Card, Note, Pill, Row } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';

export function RecipeMethod({ recipe, items, substitutions }) {
  return (
    <Card>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  stepNumber: { minWidth: 28, justifyContent: 'center', paddingHorizontal: SPACING.xs },
  step: { flex: 1, paddingTop: 3 },
});
