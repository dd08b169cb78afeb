import {
  LOAD_TYPE_LABELS,
  MUSCLE_LABELS,
  REP_UNIT_LABELS,
  createCustomExercise,
  customExerciseFormSchema,
} from '@kilomile/domain';
import { useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { createResolver } from '../../../components/fields/createResolver.js';
import {
  Button,
  Chip,
  ChipGroup,
  Field,
  FieldError,
  FormField,
  Row,
  SegmentedControl,
  Sheet,
  SwitchRow,
  TextField,
} from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useDispatchOperation } from '../../../hooks/useDispatchOperation.js';
import { useCustomExercises } from '../../../hooks/useExercise.js';

const REP_UNIT_OPTIONS = Object.entries(REP_UNIT_LABELS).map(([value, label]) => ({
  value,
  label,
}));

const renderMuscles = ({ field, fieldState }) => (
  <Field label="Muscles, the main one first">
    <FieldError message={fieldState.error?.message} />
    <ChipGroup labelsByValue={MUSCLE_LABELS} values={field.value} onChange={field.onChange} />
  </Field>
);

const renderLoadType = ({ field }) => (
  <Field label="Equipment">
    <Row isWrapping role="radiogroup" aria-label="Equipment">
      {Object.entries(LOAD_TYPE_LABELS).map(([loadType, label]) => (
        <Chip
          key={loadType}
          role="radio"
          label={label}
          isSelected={loadType === field.value}
          onPress={() => field.onChange(loadType)}
        />
      ))}
    </Row>
  </Field>
);

const renderRepUnit = ({ field }) => (
  <Field label="Counted in">
    <SegmentedControl
      label="Counted in"
      options={REP_UNIT_OPTIONS}
      value={field.value}
      onChange={field.onChange}
    />
  </Field>
);

const renderSides = ({ field }) => (
  <SwitchRow title="One side at a time" value={field.value} onChange={field.onChange} />
);

/** `onSaved` receives the stored `customExercise`. */
export function CustomExerciseForm({ isOpen, values, onSaved, onClose }) {
  const customExercises = useCustomExercises();
  const dispatchOperation = useDispatchOperation();
  const { control, handleSubmit, reset } = useForm({
    resolver: createResolver(customExerciseFormSchema),
    context: { customExercises },
    defaultValues: values,
  });

  useEffect(() => {
    if (isOpen) reset(values);
  }, [isOpen, values, reset]);

  const [submitForm] = useAsyncAction(
    handleSubmit(async (formValues) => {
      const customExercise = createCustomExercise(formValues);
      if (await dispatchOperation('saveCustomExercise', customExercise)) onSaved(customExercise);
    }),
  );

  return (
    <Sheet
      isOpen={isOpen}
      icon="construct"
      title={values.id in customExercises ? 'Edit exercise' : 'New exercise'}
      footer={<Button label="Save exercise" isDisabled={!isOpen} onPress={submitForm} />}
      isTall
      onClose={onClose}
    >
      <FormField as={TextField} control={control} name="name" label="Name" returnKeyType="done" />
      <Controller control={control} name="primaryMuscles" render={renderMuscles} />
      <Controller control={control} name="loadType" render={renderLoadType} />
      <Controller control={control} name="repUnit" render={renderRepUnit} />
      <Controller control={control} name="isUnilateral" render={renderSides} />
    </Sheet>
  );
}
