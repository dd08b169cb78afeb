import { createQuickItem, quickEntryFormSchema } from '@kilomile/domain';
import { useForm } from 'react-hook-form';
import { createResolver } from '../../../components/fields/createResolver.js';
import { Button, FormField, NumberField, TextField } from '../../../components/index.js';
import { MacroFields } from './MacroFields.jsx';

const EMPTY_ITEM = { food: '', kcal: null, proteinG: null, carbsG: null, fatG: null };

export function QuickEntryForm({ item = EMPTY_ITEM, submitLabel, onSubmit }) {
  const { food: name, kcal, proteinG, carbsG, fatG } = item;
  const { control, handleSubmit } = useForm({
    resolver: createResolver(quickEntryFormSchema),
    defaultValues: { name, kcal, proteinG, carbsG, fatG },
  });

  return (
    <>
      <FormField
        as={NumberField}
        control={control}
        name="kcal"
        label="Calories"
        unit="kcal"
        autoFocus={item === EMPTY_ITEM}
      />
      <MacroFields control={control} />
      <FormField
        as={TextField}
        control={control}
        name="name"
        label="Name (optional)"
        placeholder="Dinner out"
      />
      <Button
        label={submitLabel}
        onPress={handleSubmit((values) => onSubmit({ ...item, ...createQuickItem(values) }))}
      />
    </>
  );
}
