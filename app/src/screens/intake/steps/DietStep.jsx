import {
  DIET_EXCLUSION_LABELS,
  DIET_PRESET_LABELS,
  findDietPreset,
  listDietExclusions,
  listExtraExclusions,
  updateExtraExclusions,
} from '@kilomile/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ChipGroup, Note, SectionLabel } from '../../../components/index.js';
import { ChoiceGrid } from '../components/ChoiceGrid.jsx';

const PRESET_OPTIONS = [
  { value: 'omnivore', icon: 'restaurant' },
  { value: 'pescatarian', icon: 'fish' },
  { value: 'vegetarian', icon: 'egg' },
  { value: 'vegan', icon: 'leaf' },
].map((option) => ({ ...option, title: DIET_PRESET_LABELS[option.value] }));

export function DietStep({ form: { control } }) {
  const { field: exclusions } = useController({ control, name: 'dietExclusions' });
  // An extra may be an allergy, so it must survive a change to a preset that implies it, and back.
  const [extras, setExtras] = useState(listExtraExclusions(exclusions.value));

  function changeExclusions(dietExclusions) {
    setExtras(updateExtraExclusions(extras, dietExclusions));
    exclusions.onChange(dietExclusions);
  }

  return (
    <>
      <ChoiceGrid
        label="Diet"
        color="success"
        options={PRESET_OPTIONS}
        value={findDietPreset(exclusions.value)}
        onChange={(preset) => exclusions.onChange(listDietExclusions(preset, extras))}
      />
      <SectionLabel>Leave out</SectionLabel>
      <ChipGroup
        labelsByValue={DIET_EXCLUSION_LABELS}
        values={exclusions.value}
        onChange={changeExclusions}
      />
      <Note>With an allergy, always check food labels too.</Note>
    </>
  );
}
