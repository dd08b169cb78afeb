import { resizeServings, servingFormSchema } from '@kilomile/domain';
import { useForm, useWatch } from 'react-hook-form';
import { createResolver } from '../../../components/fields/createResolver.js';
import { Button, FormField, NumberField } from '../../../components/index.js';
import { ExclusionWarning } from './ExclusionWarning.jsx';
import { NutrientStats } from './NutrientStats.jsx';
import { PortionStepper } from './PortionStepper.jsx';

// The stepper counts in `grams`, which are servings here.
const SERVING_PORTIONS = [{ label: 'serving', grams: 1 }];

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
        as={PortionStepper}
        control={control}
        name="servingCount"
        portions={SERVING_PORTIONS}
      />
      <FormField
        as={NumberField}
        control={control}
        name="servingCount"
        label="Servings"
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />

      <Button label={submitLabel} onPress={submitForm} />
    </>
  );
}
