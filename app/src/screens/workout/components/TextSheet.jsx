import { createObjectSchema, noteSchema, sessionNameSchema } from '@kilomile/domain';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { createResolver } from '../../../components/fields/createResolver.js';
import { Button, FormField, Sheet, TextField } from '../../../components/index.js';

const FIELDS = {
  name: { label: 'Name', schema: sessionNameSchema.notRequired() },
  note: { label: 'Note', schema: noteSchema },
};

/**
 * Edits the `text` of a name or a note, as `kind` says. Closing the sheet saves too, so typed text
 * is never lost. Empty text is saved as null.
 */
export function TextSheet({ isOpen, kind, text, placeholder, onSave, onClose, ...sheetProps }) {
  const { label, schema } = FIELDS[kind];
  const { control, handleSubmit, reset } = useForm({
    resolver: createResolver(createObjectSchema({ text: schema })),
  });

  useEffect(() => {
    if (isOpen) reset({ text });
  }, [isOpen, text, reset]);

  const submitForm = handleSubmit((values) => {
    const nextText = values.text?.trim() || null;
    if (nextText !== text) onSave(nextText);
    onClose();
  });

  return (
    <Sheet
      isOpen={isOpen}
      icon="create"
      footer={<Button label={`Save ${kind}`} onPress={submitForm} />}
      onClose={() => submitForm()}
      {...sheetProps}
    >
      <FormField
        as={TextField}
        control={control}
        name="text"
        label={label}
        placeholder={placeholder}
        autoFocus
        multiline={kind === 'note'}
      />
    </Sheet>
  );
}
