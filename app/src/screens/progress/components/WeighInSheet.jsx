import { yupResolver } from '@hookform/resolvers/yup';
import { calculateTargets, formatNumber, formatWeight, profileSchema } from '@kilomile/domain';
import { useForm } from 'react-hook-form';
import { Button, FormField, Sheet, WeightField, showToast } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useUpdateProfile } from '../../../hooks/useUpdateProfile.js';

const weighInSchema = profileSchema.pick(['weightKg']);

export function WeighInSheet({ isOpen, onClose }) {
  const today = useToday();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(weighInSchema),
    context: profile,
    defaultValues: { weightKg: null },
  });

  const [saveWeighIn] = useAsyncAction(async ({ weightKg }) => {
    const isSaved = await updateProfile({ weightKg });
    if (!isSaved) return;
    onClose();
    reset();
    const { kcal } = calculateTargets({ ...profile, weightKg }, today);
    showToast(`Saved. Your target is ${formatNumber(kcal)} kcal`);
  });
  const submitForm = handleSubmit(saveWeighIn);

  return (
    <Sheet
      isOpen={isOpen}
      icon="scale"
      color="success"
      title="Today’s weigh-in"
      subtitle={`Last time: ${formatWeight(profile.weightKg, profile.weightUnit)}`}
      footer={<Button label="Save" isDisabled={!isOpen} onPress={submitForm} />}
      onClose={onClose}
    >
      <FormField
        as={WeightField}
        control={control}
        name="weightKg"
        label="Weight"
        hint="Your targets follow it from today on."
        weightUnit={profile.weightUnit}
        autoFocus
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
