import { ACTIVITY_LABELS } from '@kilomile/domain';
import { FormField } from '../../../components/index.js';
import { ChoiceList } from '../components/ChoiceList.jsx';

const ACTIVITY_OPTIONS = [
  { value: 'sedentary', icon: 'laptop', subtitle: 'A desk job and little exercise' },
  { value: 'light', icon: 'walk', subtitle: 'Exercise 1 to 3 days a week' },
  { value: 'moderate', icon: 'bicycle', subtitle: 'Exercise 3 to 5 days a week' },
  { value: 'high', icon: 'flash', subtitle: 'Most days, or a physical job' },
].map((option) => ({ ...option, title: ACTIVITY_LABELS[option.value] }));

export function ActivityStep({ form: { control } }) {
  return (
    <FormField
      as={ChoiceList}
      control={control}
      name="activity"
      label="Activity level"
      color="assistant"
      options={ACTIVITY_OPTIONS}
    />
  );
}
