import { parseDecimal } from '@kilomile/domain';
import { useState } from 'react';

/** Returns null for empty `text` and NaN for text that is not a number, so that schemas reject it. */
export function parseNumberText(text) {
  return text.trim() === '' ? null : (parseDecimal(text) ?? NaN);
}

/**
 * Keeps what the athlete typed ("72," or nothing) for as long as it stands for `value`, and
 * otherwise shows `formatValue(value)`. Returns `[draft, changeDraft]`.
 */
export function useDraft({ value = null, formatValue, parseDraft, onChange }) {
  const [typedDraft, setTypedDraft] = useState(null);
  const isCurrent = typedDraft !== null && Object.is(parseDraft(typedDraft), value);

  function changeDraft(draft) {
    setTypedDraft(draft);
    onChange(parseDraft(draft));
  }

  return [isCurrent ? typedDraft : formatValue(value), changeDraft];
}
