import { roundToDecimals } from '@kilomile/domain';
import { parseNumberText, useDraft } from './useDraft.js';

/** Returns `[text, changeText]` for a number. One typed unit equals `unitSize` stored units. */
export function useNumberText({ value, unitSize = 1, onChange }) {
  function parseDraft(text) {
    const number = parseNumberText(text);
    return number === null ? null : number * unitSize;
  }
  const formatValue = (number) =>
    Number.isFinite(number) ? String(roundToDecimals(number / unitSize, 2)) : '';

  return useDraft({ value, formatValue, parseDraft, onChange });
}
