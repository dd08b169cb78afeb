import { yupResolver } from '@hookform/resolvers/yup';
import { customFoodSchema } from '@kilomile/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  Button,
  Card,
  ConfirmSheet,
  FormField,
  IconButton,
  Note,
  NumberField,
  Screen,
  ScreenHeader,
  SectionLabel,
  TextField,
  showToast,
} from '../../components/index.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useDispatchOperation } from '../../hooks/useDispatchOperation.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useServices } from '../../stores/AppContext.js';
import { MacroFields } from './components/MacroFields.jsx';

const NEW_FOOD = { servingGrams: 100, kcal: null, proteinG: null, carbsG: null, fatG: null };

/** Edits the food with the route's `customFoodId`, or creates one with its `name`. */
export function CustomFoodScreen({ route }) {
  const { customFoodId, name = '' } = route.params;
  const { device } = useServices();
  const dispatchOperation = useDispatchOperation();
  const [id] = useState(() => customFoodId ?? device.createId());
  const customFood = useRecord('customFood', id);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(customFoodSchema),
    defaultValues: customFood ?? { ...NEW_FOOD, id, name },
  });
  const { discardSheetProps, leaveScreen } = useDiscardGuard(formState.isDirty);

  const [saveFood] = useAsyncAction(async (values) => {
    if (!(await dispatchOperation('saveCustomFood', values))) return;
    showToast('Saved to your foods');
    leaveScreen();
  });

  const [deleteFood] = useAsyncAction(async () => {
    if (!(await dispatchOperation('deleteCustomFood', { id }))) return;
    const undoDeletion = () => dispatchOperation('saveCustomFood', customFood);
    showToast('Food deleted', { action: { label: 'Undo', onPress: undoDeletion } });
    leaveScreen();
  });

  const header = (
    <ScreenHeader hasBackButton title={customFoodId ? 'Edit food' : 'New food'}>
      {customFoodId && customFood && (
        <IconButton icon="trash-outline" color="danger" label="Delete food" onPress={deleteFood} />
      )}
    </ScreenHeader>
  );

  return (
    <Screen header={header} footer={<Button label="Save food" onPress={handleSubmit(saveFood)} />}>
      <Card>
        <FormField
          as={TextField}
          control={control}
          name="name"
          label="Name"
          placeholder="Grandma’s granola"
        />
        <FormField
          as={NumberField}
          control={control}
          name="servingGrams"
          label="Usual serving"
          unit="g"
        />
      </Card>
      <SectionLabel>Per 100 g</SectionLabel>
      <Card>
        <FormField as={NumberField} control={control} name="kcal" label="Calories" unit="kcal" />
        <MacroFields control={control} />
      </Card>
      <Note>Your own foods aren’t checked against the foods that you exclude.</Note>
      <ConfirmSheet {...discardSheetProps} />
    </Screen>
  );
}
