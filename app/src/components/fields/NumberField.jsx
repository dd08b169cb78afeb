import { TextField } from './TextField.jsx';
import { useNumberText } from './useNumberText.js';

/** `value` is a number, null when empty, or NaN. For pounds, `unitSize` is `convertToKg(1, 'lb')`. */
export function NumberField({ value, unitSize, isInteger = false, onChange, ...fieldProps }) {
  const [text, changeText] = useNumberText({ value, unitSize, onChange });

  return (
    <TextField
      value={text}
      onChange={changeText}
      inputMode={isInteger ? 'numeric' : 'decimal'}
      returnKeyType="done"
      maxLength={12}
      {...fieldProps}
    />
  );
}
