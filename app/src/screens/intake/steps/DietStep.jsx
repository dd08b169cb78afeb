import {
  DIET_EXCLUSION_LABELS,
  DIET_PRESET_LABELS,
  applyDietPreset,
  findDietPreset,
} from '@kilomile/domain';
import { useController } from 'react-hook-form';
import { ChipGroup, Note, Row, SectionLabel } from '../../../components/index.js';
import { DietPresetTile } from '../components/DietPresetTile.jsx';

const PRESET_ICONS = {
  omnivore: 'restaurant',
  pescatarian: 'fish',
  vegetarian: 'egg',
  vegan: 'leaf',
};

export function DietStep({ form: { control } }) {
  const { field: exclusions } = useController({ control, name: 'dietExclusions' });
  const selectedPreset = findDietPreset(exclusions.value);

  return (
    <>
      <Row isWrapping align="stretch" role="radiogroup" aria-label="Diet">
        {Object.entries(DIET_PRESET_LABELS).map(([preset, title]) => (
          <DietPresetTile
            key={preset}
            icon={PRESET_ICONS[preset]}
            title={title}
            isSelected={preset === selectedPreset}
            onPress={() => exclusions.onChange(applyDietPreset(exclusions.value, preset))}
          />
        ))}
      </Row>
      <SectionLabel>Leave out</SectionLabel>
      <ChipGroup
        labelsByValue={DIET_EXCLUSION_LABELS}
        values={exclusions.value}
        onChange={exclusions.onChange}
      />
      <Note>With an allergy, still check the label on anything you buy.</Note>
    </>
  );
}
