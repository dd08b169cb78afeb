import {
  createObjectSchema,
  formatLoad,
  getBarWeightKg,
  listPlateChoicesKg,
  listPlateWeightsKg,
  omitStandardEquipment,
  profileSchema,
  toggleItem,
} from '@kilomile/domain';
import { Controller, useForm } from 'react-hook-form';
import { createResolver } from '../../../components/fields/createResolver.js';
import { Button, Chip, Field, FormField, Row, WeightField } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useUpdateProfile } from '../../../hooks/useUpdateProfile.js';

const { barWeightKg, plateWeightsKg } = profileSchema.fields;
const formSchema = createObjectSchema({ barWeightKg, plateWeightsKg });

export function PlatesForm({ onSaved }) {
  const profile = useProfile();
  const { weightUnit } = profile;
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit } = useForm({
    resolver: createResolver(formSchema),
    context: { weightUnit },
    defaultValues: {
      barWeightKg: getBarWeightKg(profile),
      plateWeightsKg: listPlateWeightsKg(profile),
    },
  });
  const [submitForm] = useAsyncAction(
    handleSubmit(async (equipment) => {
      if (await updateProfile(omitStandardEquipment(equipment, weightUnit))) onSaved();
    }),
  );

  const renderPlates = ({ field, fieldState }) => (
    <Field label="Plates that you have" error={fieldState.error?.message}>
      <Row isWrapping>
        {listPlateChoicesKg(profile).map((weightKg) => (
          <Chip
            key={weightKg}
            label={formatLoad(weightKg, { weightUnit })}
            isSelected={field.value.includes(weightKg)}
            onPress={() => field.onChange(toggleItem(field.value, weightKg))}
          />
        ))}
      </Row>
    </Field>
  );

  return (
    <>
      <FormField
        as={WeightField}
        control={control}
        name="barWeightKg"
        label="Bar"
        weightUnit={weightUnit}
      />
      <Controller control={control} name="plateWeightsKg" render={renderPlates} />
      <Button label="Save" onPress={submitForm} />
    </>
  );
}
