import {
  NUTRIENT_BASIS_LABELS,
  areNutrientsEqual,
  convertFormToCustomFood,
  customFoodFormSchema,
  getBasisNutrients,
  listCustomFoodOperations,
} from '@kilomile/domain';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { createResolver } from '../../components/fields/createResolver.js';
import {
  Button,
  Card,
  ConfirmSheet,
  FieldError,
  FormField,
  IconButton,
  ListCard,
  ListRow,
  Note,
  NumberField,
  Screen,
  ScreenHeader,
  SegmentedControl,
  TextField,
} from '../../components/index.js';
import { usePremiumGate } from '../../hooks/usePremium.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useServices } from '../../stores/AppContext.js';
import { FoodWeightField } from './components/FoodWeightField.jsx';
import { MacroFields } from './components/MacroFields.jsx';
import { useOwnFoodEditor } from './hooks/useOwnFoodEditor.js';

const NEW_FOOD = {
  basis: 'serving',
  servingGrams: null,
  kcal: null,
  proteinG: null,
  carbsG: null,
  fatG: null,
};
const BASIS_OPTIONS = Object.entries(NUTRIENT_BASIS_LABELS).map(([value, label]) => ({
  value,
  label,
}));

/** Edits the food with the route's `customFoodId`, or creates one with its `name` or `label`. */
export function CustomFoodScreen({ navigation, route }) {
  const { customFoodId, name = '', label } = route.params ?? {};
  const { device } = useServices();
  const runWithPremium = usePremiumGate();
  const [id] = useState(() => customFoodId ?? device.createId());
  const customFood = useRecord('customFood', customFoodId);
  const { control, handleSubmit, formState, getValues, reset, trigger } = useForm({
    resolver: createResolver(customFoodFormSchema),
    defaultValues: customFood
      ? { ...customFood, ...getBasisNutrients(customFood, 'serving'), basis: 'serving' }
      : { ...NEW_FOOD, id, name },
  });
  const { errors, isDirty, isSubmitted } = formState;
  const { saveRecord, deleteRecord, discardSheetProps } = useOwnFoodEditor({
    record: customFood,
    noun: 'Food',
    hasChanges: isDirty,
    listSaveOperations: listCustomFoodOperations,
    deleteOp: 'deleteCustomFood',
  });

  // The figures are checked against each other, so a change to one can clear another's error.
  const values = useWatch({ control });
  useEffect(() => {
    if (isSubmitted) trigger();
  }, [values, isSubmitted, trigger]);

  useEffect(() => {
    if (label)
      reset({ ...label, id, name: getValues('name') || label.name }, { keepDefaultValues: true });
  }, [label, id, getValues, reset]);

  /** Saved figures are converted. Typed ones stay, since the basis is what was wrong with them. */
  function changeBasis(basis) {
    const isSaved =
      customFood && areNutrientsEqual(values, getBasisNutrients(customFood, values.basis));
    const nutrients = isSaved ? getBasisNutrients(customFood, basis) : {};
    reset({ ...values, ...nutrients, basis }, { keepDefaultValues: true });
  }

  const header = (
    <ScreenHeader hasBackButton title={customFoodId ? 'Edit food' : 'New food'}>
      {customFood && (
        <IconButton
          icon="trash-outline"
          color="danger"
          label="Delete food"
          onPress={deleteRecord}
        />
      )}
    </ScreenHeader>
  );
  const saveFood = handleSubmit((validValues) => saveRecord(convertFormToCustomFood(validValues)));
  // On a small phone, a field with an error can be out of view.
  const fieldErrorHint = Object.keys(errors).length > 0 ? 'Check the marked fields.' : undefined;
  const footer = (
    <>
      <FieldError message={errors.basis?.message ?? fieldErrorHint} />
      <Button label="Save food" onPress={saveFood} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ListCard>
        <ListRow
          icon="scan"
          color="assistant"
          title="Photograph the label"
          subtitle={
            label ? 'Check the figures below against it' : 'It fills in the figures for you'
          }
          onPress={() => runWithPremium(() => navigation.navigate('LabelPhoto'))}
        />
      </ListCard>
      <Card>
        <FormField
          as={TextField}
          control={control}
          name="name"
          label="Name"
          placeholder="Grandma’s granola"
        />
        <FormField
          as={FoodWeightField}
          control={control}
          name="servingGrams"
          label="Serving size"
          hint="For a drink, count 1 ml as 1 g."
        />
      </Card>
      <Card>
        <SegmentedControl
          label="The figures are"
          options={BASIS_OPTIONS}
          value={values.basis}
          onChange={changeBasis}
        />
        <FormField as={NumberField} control={control} name="kcal" label="Calories" unit="kcal" />
        <MacroFields control={control} />
      </Card>
      <Note>Your own foods aren’t checked against the foods that you exclude.</Note>
      <ConfirmSheet {...discardSheetProps} />
    </Screen>
  );
}
