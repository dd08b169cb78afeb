import { createObjectSchema, noteSchema } from '@kilomile/domain';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { createResolver } from '../../../components/fields/createResolver.js';
import { Button, FormField, Sheet, TextField } from '../../../components/index.js';

const formSchema = createObjectSchema({ note: noteSchema });

/** Closing the sheet saves too, so typed text is never lost. An empty note is saved as null. */
export function NoteSheet({ isOpen, note, placeholder, onSave, onClose, ...sheetProps }) {
  const { control, handleSubmit, reset } = useForm({ resolver: createResolver(formSchema) });

  useEffect(() => {
    if (isOpen) reset({ note });
  }, [isOpen, note, reset]);

  const submitForm = handleSubmit((values) => {
    const nextNote = values.note?.trim() || null;
    if (nextNote !== note) onSave(nextNote);
    onClose();
  });

  return (
    <Sheet
      isOpen={isOpen}
      icon="create"
      footer={<Button label="Save note" onPress={submitForm} />}
      onClose={() => submitForm()}
      {...sheetProps}
    >
      <FormField
        as={TextField}
        control={control}
        name="note"
        label="Note"
        placeholder={placeholder}
        multiline
      />
    </Sheet>
  );
}
