import { formatWeight } from '@kilomile/domain';
import { FormField, WeightField } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { QuestionCard } from './QuestionCard.jsx';

export function WeightQuestion({ control, onLayout }) {
  const { weightKg, weightUnit } = useProfile();

  return (
    <QuestionCard
      icon="scale"
      color="success"
      title="Weighed in today?"
      status="Optional"
      onLayout={onLayout}
    >
      <FormField
        as={WeightField}
        control={control}
        name="weightKg"
        label="Weight"
        hint={`Last time: ${formatWeight(weightKg, weightUnit)}`}
        weightUnit={weightUnit}
      />
    </QuestionCard>
  );
}
