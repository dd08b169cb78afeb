import { useEffect, useRef } from 'react';
import {
  Button,
  ConfirmSheet,
  FieldError,
  FormField,
  Screen,
  ScreenHeader,
  TextField,
  showToast,
} from '../../components/index.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { RoutineSlots } from './components/RoutineSlots.jsx';
import { useRoutineDraft } from './useRoutineDraft.js';

/** Takes the optional route parameters `routineId` and `template`. */
export function RoutineEditorScreen({ navigation, route }) {
  const { routineId, template } = route.params ?? {};
  const scrollRef = useRef(null);
  const { form, saveRoutine } = useRoutineDraft({ routineId, template });
  const { control, handleSubmit, formState } = form;
  const { discardSheetProps, leaveScreen } = useDiscardGuard(formState.isDirty);

  const hasNameError = 'name' in formState.errors;

  useEffect(() => {
    if (hasNameError) scrollRef.current.scrollTo({ y: 0 });
  }, [hasNameError, formState.submitCount]);

  async function saveAndLeave(values) {
    if (!(await saveRoutine(values))) return;
    // The list of routines shows the result, and a toast would cover its first Start button.
    const returnsToList = navigation.getState().routes.at(-2).name === 'Routines';
    leaveScreen();
    if (!returnsToList) showToast('Routine saved');
  }
  const [submitForm] = useAsyncAction(handleSubmit(saveAndLeave));

  const footer = (
    <>
      <FieldError message={formState.errors.exerciseSlots?.message} />
      <Button label="Save routine" onPress={submitForm} />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={routineId ? 'Edit routine' : 'New routine'} hasBackButton />}
      footer={footer}
      scrollRef={scrollRef}
    >
      <FormField
        as={TextField}
        control={control}
        name="name"
        label="Routine name"
        placeholder="Push day"
        returnKeyType="done"
      />
      <FormField as={RoutineSlots} control={control} name="exerciseSlots" />
      <ConfirmSheet {...discardSheetProps} />
    </Screen>
  );
}
