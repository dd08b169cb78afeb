import { TextField } from './TextField.jsx';

export function EmailField(fieldProps) {
  return (
    <TextField
      icon="mail-outline"
      placeholder="you@example.com"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
