import { dateSchema, formatWeight, profileSchema } from '@kilomile/domain';
import { useForm, useWatch } from 'react-hook-form';
import { createResolver } from '../../../components/fields/createResolver.js';
import {
  Button,
  ConfirmSheet,
  FormField,
  Note,
  Sheet,
  WeightField,
} from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useRetainedToday } from '../../../hooks/useRetainedToday.js';
import { DayField } from '../../calendar/components/DayField.jsx';
import { useWeighInActions } from '../useWeighInActions.js';
import { useWeightJumpGuard } from '../useWeightJumpGuard.js';

const weighInSchema = profileSchema.pick(['weightKg']).shape({ date: dateSchema });

/** Adds a weigh-in, or with `weighIn` edits that one. */
export function WeighInSheet({ isOpen, weighIn, onClose }) {
  const today = useRetainedToday();
  const profile = useProfile();
  const { control, handleSubmit, reset } = useForm({
    resolver: createResolver(weighInSchema),
    context: profile,
    values: { date: weighIn?.date ?? today, weightKg: weighIn?.weightKg ?? null },
  });
  const date = useWatch({ control, name: 'date' });
  const { confirmWeight, jumpSheetProps, nearbyWeighIns } = useWeightJumpGuard(date);
  const { saveWeighIn, deleteWeighIn } = useWeighInActions();

  const otherWeighIns = nearbyWeighIns.filter((other) => other.date !== weighIn?.date);
  const replacedWeighIn = otherWeighIns.find((other) => other.date === date);
  const isLatest = otherWeighIns.every((other) => other.date <= date);
  const formatKg = (weightKg) => formatWeight(weightKg, profile.weightUnit);

  const [saveValues] = useAsyncAction(async (values) => {
    const nextWeighIn = { ...values, previousDate: weighIn?.date };
    const isSaved = (await confirmWeight(nextWeighIn)) && (await saveWeighIn(nextWeighIn));
    if (!isSaved) return;
    onClose();
    reset();
  });
  const submitForm = handleSubmit(saveValues);

  const [deleteAndClose] = useAsyncAction(async () => {
    if (await deleteWeighIn(weighIn)) onClose();
  });

  const footer = (
    <>
      <Button label="Save" isDisabled={!isOpen} onPress={submitForm} />
      {weighIn && otherWeighIns.length > 0 && (
        <Button
          label="Delete weigh-in"
          variant="dangerText"
          isCompact
          isDisabled={!isOpen}
          onPress={deleteAndClose}
        />
      )}
    </>
  );

  return (
    <>
      <Sheet
        isOpen={isOpen && !jumpSheetProps.isOpen}
        icon="scale"
        color="success"
        title={weighIn ? 'Edit weigh-in' : 'New weigh-in'}
        subtitle={`Latest: ${formatKg(profile.weightKg)}`}
        footer={footer}
        onClose={onClose}
      >
        <FormField
          as={WeightField}
          control={control}
          name="weightKg"
          label="Weight"
          hint={
            isLatest
              ? 'Your targets follow it from today on.'
              : 'Your targets follow your latest weigh-in.'
          }
          weightUnit={profile.weightUnit}
          autoFocus={!weighIn}
          onSubmitEditing={submitForm}
        />
        <FormField as={DayField} control={control} name="date" />
        {isOpen && replacedWeighIn && (
          <Note icon="swap-horizontal">{`This replaces that day’s ${formatKg(replacedWeighIn.weightKg)}.`}</Note>
        )}
      </Sheet>
      <ConfirmSheet {...jumpSheetProps} />
    </>
  );
}
