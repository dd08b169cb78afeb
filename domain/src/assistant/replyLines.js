const LIST_ITEM = /^(•|\d\.) ([^:]+: )?(.+)/;
// As in "3 of 6 sessions" and "12.1 km of 21 km".
const AMOUNT_OF_TOTAL = /^([\d,.]+)(?:\s\w+)?\sof\s([\d,.]+)\s\D+$/;

function parseFraction(text) {
  const [, ...amountTexts] = AMOUNT_OF_TOTAL.exec(text) ?? [];
  const [amount, total] = amountTexts.map((amountText) => Number(amountText.replaceAll(',', '')));
  return total > 0 ? amount / total : null;
}

/**
 * Returns the `{ marker, label, text, fraction }` of a reply's `line`, or null unless it is a list
 * item. `fraction` is null unless the text states an amount of a total.
 */
export function parseListItem(line) {
  const [, marker, label, text] = LIST_ITEM.exec(line) ?? [];
  return marker ? { marker, label, text, fraction: parseFraction(text) } : null;
}
