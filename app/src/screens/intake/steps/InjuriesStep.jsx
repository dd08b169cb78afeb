import { BODY_AREA_LABELS } from '@kilomile/domain';
import { useController } from 'react-hook-form';
import { ChipGroup, ChoiceTile, Note } from '../../../components/index.js';
import { JointFigure } from '../components/JointFigure.jsx';

export function InjuriesStep({ form: { control } }) {
  const { field: injuries } = useController({ control, name: 'injuries' });

  return (
    <>
      <JointFigure markedAreas={injuries.value} />
      <ChoiceTile
        icon="shield-checkmark"
        color="success"
        title="Nothing hurts"
        isSelected={injuries.value.length === 0}
        onPress={() => injuries.onChange([])}
      />
      <ChipGroup
        labelsByValue={BODY_AREA_LABELS}
        values={injuries.value}
        onChange={injuries.onChange}
      />
      <Note>
        If the pain is sharp or lasts, see a physical therapist or a doctor before you train on it.
      </Note>
    </>
  );
}
