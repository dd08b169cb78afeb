import { createAnswersSchema, pickAnswers } from '@kilomile/domain';
import { useForm, useWatch } from 'react-hook-form';
import { createResolver } from '../../components/fields/createResolver.js';
import { useToday } from '../../hooks/useToday.js';

/** Returns a `form` for `fields`, and `answers`: `savedAnswers` with the form's current values. */
export function useAnswersForm(fields, savedAnswers) {
  const today = useToday();

  // A unit can change in the same form, so range messages take their context from its values.
  function resolveValues(values, _context, options) {
    const resolveWithSchema = createResolver(createAnswersSchema(fields, today));
    return resolveWithSchema(values, { ...savedAnswers, ...values }, options);
  }

  const form = useForm({
    defaultValues: pickAnswers(savedAnswers, fields),
    resolver: resolveValues,
  });
  const currentValues = useWatch({ control: form.control });

  return { form, answers: { ...savedAnswers, ...currentValues } };
}
