import { calculateUnitChanges } from '@kilomile/domain';
import { useController } from 'react-hook-form';
import { UnitPicker } from '../../../components/index.js';
import { setAnswers } from '../setAnswers.js';

/** Picks the unit field `name` of an answers `form`. */
export function AnswerUnitPicker({ form, name, ...pickerProps }) {
  const { field, formState } = useController({ control: form.control, name });

  function changeUnit(unit) {
    const answers = form.getValues();
    const savedAnswers = formState.defaultValues;
    setAnswers(form, calculateUnitChanges({ answers, savedAnswers, unitField: name, unit }));
  }

  return <UnitPicker value={field.value} onChange={changeUnit} {...pickerProps} />;
}
