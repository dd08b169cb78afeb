import { Field } from './Field.jsx';
import { InputBox } from './InputBox.jsx';

export function TextField({ label, hint, error, value, onChange, style, ...inputProps }) {
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <InputBox
        aria-label={label}
        isInvalid={Boolean(error)}
        value={value ?? ''}
        onChangeText={onChange}
        {...inputProps}
      />
    </Field>
  );
}
