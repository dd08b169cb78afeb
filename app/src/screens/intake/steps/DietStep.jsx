import { DIET_EXCLUSION_LABELS, DIET_PRESET_LABELS } from '@kilomile/domain';
import { useController } from 'react-hook-form';
import { AppText, ChipGroup, FormField, Note, SectionLabel } from '../../../components/index.js';
import { ChoiceGrid } from '../components/ChoiceGrid.jsx';

const PRESET_OPTIONS = [
  { value: 'omnivore', icon: 'restaurant', subtitle: 'A bit of everything' },
  { value: 'pescatarian', icon: 'fish', subtitle: 'No meat' },
  { value: 'vegetarian', icon: 'egg', subtitle: 'No meat or seafood' },
  { value: 'vegan', icon: 'leaf', subtitle: 'No animal foods' },
].map((option) => ({ ...option, title: DIET_PRESET_LABELS[option.value] }));

export function DietStep({ form: { control } }) {
  const { field: ownExclusions } = useController({ control, name: 'ownExclusions' });

  return (
    <>
      <FormField
        as={ChoiceGrid}
        control={control}
        name="dietPreset"
        label="Diet"
        color="success"
        options={PRESET_OPTIONS}
      />
      <SectionLabel>Always leave out</SectionLabel>
      <AppText variant="caption" color="textSecondary">
        Select every allergy, even one that your diet covers. These stay out if your diet changes.
      </AppText>
      <ChipGroup
        labelsByValue={DIET_EXCLUSION_LABELS}
        values={ownExclusions.value}
        onChange={ownExclusions.onChange}
      />
      <Note>With an allergy, always check food labels too.</Note>
    </>
  );
}
