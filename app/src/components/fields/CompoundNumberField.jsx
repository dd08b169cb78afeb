import { StyleSheet } from 'react-native';
import { Row } from '../layout/Row.jsx';
import { Field } from './Field.jsx';
import { InputBox } from './InputBox.jsx';
import { parseNumberText, useDraft } from './useDraft.js';

/** The first filled part has no limit: "90 min" is a time, but "25 min 99 sec" is a typing error. */
function findOverflowingPart(parts, texts) {
  const filledParts = parts.filter(({ name }) => parseNumberText(texts[name]) > 0);
  return filledParts.slice(1).find(({ name, limit }) => parseNumberText(texts[name]) >= limit);
}

/** One number typed in several `parts` (`{ name, unit, limit }`), such as feet and inches. */
export function CompoundNumberField({
  label,
  hint,
  error,
  parts,
  splitValue,
  joinParts,
  value,
  onChange,
  onBlur,
  style,
}) {
  const mapParts = (getValue) =>
    Object.fromEntries(parts.map(({ name }) => [name, getValue(name)]));

  function formatValue(number) {
    return mapParts((name) =>
      Number.isFinite(number) ? String(splitValue(number)[name] || '') : '',
    );
  }

  function parseDraft(draft) {
    if (findOverflowingPart(parts, draft)) return NaN;
    const numbers = mapParts((name) => parseNumberText(draft[name]));
    const isEmpty = Object.values(numbers).every((number) => number === null);
    return isEmpty ? null : joinParts(mapParts((name) => numbers[name] ?? 0));
  }

  const [texts, changeTexts] = useDraft({ value, formatValue, parseDraft, onChange });
  const overflowingPart = findOverflowingPart(parts, texts);
  const message = overflowingPart
    ? `The ${overflowingPart.name} must be under ${overflowingPart.limit}.`
    : error;

  return (
    <Field label={label} hint={hint} error={message} style={style}>
      <Row>
        {parts.map(({ name, unit }) => (
          <InputBox
            key={name}
            aria-label={`${label}, ${name}`}
            unit={unit}
            placeholder="0"
            inputMode="numeric"
            returnKeyType="done"
            maxLength={6}
            isInvalid={Boolean(message)}
            value={texts[name]}
            onChangeText={(text) => changeTexts({ ...texts, [name]: text })}
            onBlur={onBlur}
            style={styles.part}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  part: { flex: 1 },
});
