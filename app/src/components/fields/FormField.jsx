import { useController } from 'react-hook-form';

/** Connects `as`, a component that takes `value`, `onChange` and `error`, to react-hook-form. */
export function FormField({ as: Input, control, name, ...inputProps }) {
  const { field, fieldState } = useController({ control, name });

  return (
    <Input
      value={field.value}
      onChange={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...inputProps}
    />
  );
}
