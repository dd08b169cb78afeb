import { resizeServings, servingFormSchema } from '@kilomile/domain';
import { useForm, useWatch } from 'react-hook-form';
import { createResolver } from '../../../components/fields/createResolver.js';
import { Button, FormField, NumberField } from '../../../components/index.js';
import { formatServings } from '../mealText.js';
import { AmountChips } from './AmountChips.jsx';
import { ExclusionWarning } from './ExclusionWarning.jsx';
import { NutrientStats } from './NutrientStats.jsx';

const SERVING_OPTIONS = [0.5, 1, 2].map((value) => ({ value, label: formatServings(value) }));

/** Chooses the servings of a custom recipe's `item`. */
export function ServingForm({ item, submitLabel, onSubmit }) {
  const context = { item };
  const { control, handleSubmit } = useForm({
    resolver: createResolver(servingFormSchema),
    context,
    defaultValues: { servingCount: item.servingCount },
  });
  const values = useWatch({ control });
  const shownCount = servingFormSchema.isValidSync(values, { context }) ? values.servingCount : 0;
  const submitForm = handleSubmit(({ servingCount }) =>
    onSubmit(resizeServings(item, servingCount)),
  );

  return (
    <>
      <NutrientStats nutrients={resizeServings(item, shownCount)} />
      <ExclusionWarning items={[item]} />
      <FormField
        as={NumberField}
        control={control}
        name="servingCount"
        label="Servings"
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      <FormField as={AmountChips} control={control} name="servingCount" options={SERVING_OPTIONS} />
      <Button label={submitLabel} onPress={submitForm} />
    </>
  );
}
