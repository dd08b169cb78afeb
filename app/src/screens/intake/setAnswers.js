/** Sets several of `form`'s answers, then updates the messages that are already on screen. */
export function setAnswers(form, changes) {
  for (const [field, value] of Object.entries(changes)) form.setValue(field, value);

  const invalidFields = Object.keys(form.getValues()).filter(
    (field) => form.getFieldState(field).invalid,
  );
  if (invalidFields.length > 0) form.trigger(invalidFields);
}
