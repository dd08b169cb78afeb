import { AppText } from '../base/AppText.jsx';

export function FieldError({ message }) {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color="danger">
      {message}
    </AppText>
  );
}
