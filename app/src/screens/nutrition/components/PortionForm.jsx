import { listPortionOptions, portionFormSchema, resizeMealItem, sortBy } from '@kilomile/domain';
import { useForm, useWatch } from 'react-hook-form';
import { createResolver } from '../../../components/fields/createResolver.js';
import { Button, FormField, Note } from '../../../components/index.js';
import { useItemFood } from '../hooks/useItemFood.js';
import { AmountChips } from './AmountChips.jsx';
import { ExclusionWarning } from './ExclusionWarning.jsx';
import { FoodWeightField } from './FoodWeightField.jsx';
import { NutrientStats } from './NutrientStats.jsx';

function listAmountOptions(food) {
  const options = listPortionOptions(food).map(({ label, grams }) => ({ label, value: grams }));
  return sortBy(options, (option) => option.value);
}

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
      {food?.hasUnknownAllergens && (
        <Note>Its allergens are unknown, because recipes and brands differ.</Note>
      )}
      <FormField
        as={FoodWeightField}
        control={control}
        name="grams"
        label="Amount"
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      {food && (
        <FormField
          as={AmountChips}
          control={control}
          name="grams"
          options={listAmountOptions(food)}
        />
      )}
      <Button label={submitLabel} onPress={submitForm} />
    </>
  );
}
