import { createCustomTargetsFormSchema, formatNumber, previewTargets } from '@kilomile/domain';
import { useForm, useWatch } from 'react-hook-form';
import { createResolver } from '../../components/fields/createResolver.js';
import {
  Button,
  Card,
  ConfirmSheet,
  FormField,
  Note,
  NumberField,
  Screen,
  ScreenHeader,
} from '../../components/index.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useTargets } from '../../hooks/useTargets.js';
import { useToday } from '../../hooks/useToday.js';
import { TargetsPreview } from './components/TargetsPreview.jsx';
import { useTargetsEditor } from './useTargetsEditor.js';

const MACRO_LABELS = { proteinG: 'Protein', fatG: 'Fat' };

export function CustomTargetsScreen() {
  const profile = useProfile();
  const targets = useTargets();
  const context = { profile, targets, today: useToday() };
  const schema = createCustomTargetsFormSchema(context);
  const { control, handleSubmit, formState } = useForm({
    resolver: createResolver(schema),
    defaultValues: { kcal: targets.kcal, proteinG: null, fatG: null, ...profile.customTargets },
  });
  const { saveChanges, discardSheetProps } = useTargetsEditor(formState.isDirty);

  const values = useWatch({ control });
  const preview = schema.isValidSync(values)
    ? previewTargets({ customTargets: values }, context)
    : null;

  const footer = (
    <>
      <Button
        label="Save targets"
        onPress={handleSubmit((customTargets) => saveChanges({ customTargets }, 'Targets saved'))}
      />
      {profile.customTargets && (
        <Button
          label="Let Kilomile set them"
          variant="text"
          isCompact
          onPress={() => saveChanges({ customTargets: null }, 'Kilomile sets your targets again')}
        />
      )}
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Your own targets" hasBackButton />} footer={footer}>
      <Card>
        <FormField
          as={NumberField}
          control={control}
          name="kcal"
          label="Calories"
          unit="kcal"
          isInteger
          hint={`We assume that you burn ${formatNumber(targets.derivation.expenditureKcal)} kcal a day.`}
        />
        {Object.entries(MACRO_LABELS).map(([name, label]) => (
          <FormField
            key={name}
            as={NumberField}
            control={control}
            name={name}
            label={label}
            unit="g"
            isInteger
            placeholder="Follows your weight"
          />
        ))}
      </Card>
      {preview && <TargetsPreview targets={preview} />}
      <Note>
        Carbs fill the rest. Your average day stays as you set it while your training changes, but a
        planned day always covers its training and what you burn at rest.
      </Note>
      <ConfirmSheet {...discardSheetProps} />
    </Screen>
  );
}
