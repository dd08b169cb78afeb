import { isRace, isRunning } from '@kilomile/domain';
import {
  EffortPicker,
  Field,
  FormField,
  SegmentedControl,
  TextField,
} from '../../../components/index.js';
import { FOCUS_OPTIONS_BY_KIND } from '../../calendar/focusOptions.js';

/** The effort, type and note of a run. The type of a planned race, walk or ride is fixed. */
export function RunDetailFields({ control, session, hasType }) {
  const isTypeFixed = session && (isRace(session) || !isRunning(session));

  return (
    <>
      <Field label="How hard was it?">
        <FormField as={EffortPicker} control={control} name="effort" />
      </Field>
      {hasType && !isTypeFixed && (
        <Field label="Type of run">
          <FormField
            as={SegmentedControl}
            control={control}
            name="focus"
            label="Type of run"
            options={FOCUS_OPTIONS_BY_KIND.run}
          />
        </Field>
      )}
      <FormField
        as={TextField}
        control={control}
        name="note"
        label="Note"
        placeholder="How did it feel?"
        multiline
      />
    </>
  );
}
