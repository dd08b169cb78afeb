import { yupResolver } from '@hookform/resolvers/yup';
import { listPortionOptions, portionFormSchema, resizeMealItem } from '@kilomile/domain';
import { useForm, useWatch } from 'react-hook-form';
import { Button, Chip, FormField, NumberField, Row } from '../../../components/index.js';
import { ExclusionWarning } from './ExclusionWarning.jsx';
import { NutrientStats } from './NutrientStats.jsx';

/** Chooses the grams of `item`. `food` supplies household portions, where there is one. */
export function PortionForm({ item, food, submitLabel, onSubmit }) {
  const { control, handleSubmit, setValue } = useForm({
    resolver: yupResolver(portionFormSchema),
    defaultValues: { grams: item.grams },
  });
  const grams = useWatch({ control, name: 'grams' });
  const shownGrams = portionFormSchema.isValidSync({ grams }) ? grams : 0;
  const submitForm = handleSubmit((values) => onSubmit(resizeMealItem(item, values.grams, food)));

  return (
    <>
      <NutrientStats nutrients={resizeMealItem(item, shownGrams, food)} />
      <ExclusionWarning items={[item]} />
      <FormField
        as={NumberField}
        control={control}
        name="grams"
        label="Amount"
        unit="g"
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      {food && (
        <Row isWrapping role="radiogroup" aria-label="Usual amounts">
          {listPortionOptions(food).map((option) => (
            <Chip
              key={option.label}
              role="radio"
              label={option.label}
              isSelected={option.grams === grams}
              onPress={() => setValue('grams', option.grams, { shouldValidate: true })}
            />
          ))}
        </Row>
      )}
      <Button label={submitLabel} onPress={submitForm} />
    </>
  );
}
