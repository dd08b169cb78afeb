import { formatCount } from '@kilomile/domain';
import { useFormState } from 'react-hook-form';
import { Button, Note } from '../../../components/index.js';

/** Submits `form`, and says why nothing happened, since the invalid field may be out of view. */
export function SubmitButton({ form, label, onSubmit }) {
  const { errors } = useFormState({ control: form.control });
  const errorCount = Object.keys(errors).length;

  return (
    <>
      {errorCount > 0 && (
        <Note
          icon="alert-circle"
          color="danger"
        >{`Check ${formatCount(errorCount, 'answer')} above.`}</Note>
      )}
      <Button label={label} onPress={form.handleSubmit(onSubmit)} />
    </>
  );
}
