import { HEIGHT_UNITS, SEXES, SEX_LABELS, WEIGHT_UNITS } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import { FormField, NumberField, Row, TextField, WeightField } from '../../../components/index.js';
import { ChoiceGrid } from '../components/ChoiceGrid.jsx';
import { HeightField } from '../components/HeightField.jsx';
import { UnitField } from '../components/UnitField.jsx';

const SEX_OPTIONS = SEXES.map((sex) => ({ value: sex, icon: sex, title: SEX_LABELS[sex] }));

export function BodyStep({ form, answers }) {
  const { control } = form;

  return (
    <>
      <FormField
        as={TextField}
        control={control}
        name="displayName"
        label="Name (optional)"
        placeholder="What should we call you?"
        autoCapitalize="words"
        autoComplete="given-name"
        returnKeyType="done"
      />
      <FormField as={ChoiceGrid} control={control} name="sex" label="Sex" options={SEX_OPTIONS} />
      <FormField
        as={NumberField}
        control={control}
        name="birthYear"
        label="Birth year"
        placeholder="YYYY"
        autoComplete="birthdate-year"
        maxLength={4}
        isInteger
      />
      <Row align="flex-start">
        <FormField
          as={HeightField}
          control={control}
          name="heightCm"
          label="Height"
          heightUnit={answers.heightUnit}
          style={styles.quantity}
        />
        <UnitField form={form} name="heightUnit" label="Height unit" units={HEIGHT_UNITS} />
      </Row>
      <Row align="flex-start">
        <FormField
          as={WeightField}
          control={control}
          name="weightKg"
          label="Weight"
          weightUnit={answers.weightUnit}
          style={styles.quantity}
        />
        <UnitField form={form} name="weightUnit" label="Weight unit" units={WEIGHT_UNITS} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  quantity: { flex: 1 },
});
