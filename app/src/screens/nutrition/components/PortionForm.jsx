import { portionFormSchema, resizeMealItem } from '@kilomile/domain';
import { useForm, useWatch } from 'react-hook-form';
import { createResolver } from '../../../components/fields/createResolver.js';
import { Button, FormField, Note } from '../../../components/index.js';
import { useItemFood } from '../hooks/useItemFood.js';
import { ExclusionWarning } from './ExclusionWarning.jsx';
import { FoodWeightField } from './FoodWeightField.jsx';
import { NutrientStats } from './NutrientStats.jsx';
import { PortionStepper } from './PortionStepper.jsx';

/** Chooses the weight of `item`. */
export function PortionForm({ item, submitLabel, onSubmit }) {
  const food = useItemFood(item);
  const { control, handleSubmit } = useForm({
    resolver: createResolver(portionFormSchema),
    defaultValues: { grams: item.grams },
  });
  const grams = useWatch({ control, name: 'grams' });
  const shownGrams = portionFormSchema.isValidSync({ grams }) ? grams : 0;
  const submitForm = handleSubmit((values) => onSubmit(resizeMealItem(item, values.grams, food)));

  return (
    <>
      <NutrientStats nutrients={resizeMealItem(item, shownGrams, food)} />
      <ExclusionWarning items={[item]} />
      {food && (
        <FormField as={PortionStepper} control={control} name="grams" portions={food.portions} />
      )}
      <FormField
        as={FoodWeightField}
        control={control}
        name="grams"
        label="Amount"
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      {food?.hasUnknownAllergens && <Note>Allergens unknown: recipes and brands differ.</Note>}
      <Button label={submitLabel} onPress={submitForm} />
    </>
  );
}
