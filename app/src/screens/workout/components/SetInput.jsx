import { useState } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { useNumberText } from '../../../components/index.js';
import { FONTS, RADIUS, SIZES, useTheme } from '../../../theme/index.js';
import { MAX_TABLE_FONT_SCALE } from './setTableStyles.js';

// On Android a centred single-line input counts as scrollable, and keeps a drag from the list.
const IS_MULTILINE = Platform.OS === 'android';

/** A cell of the set table. Focus selects its text, so typing replaces the value. */
export function SetInput({
  label,
  inputMode,
  value,
  unitSize,
  isLogged,
  isNext,
  isInvalid,
  onChange,
  onBlur,
  style,
}) {
  const { colors } = useTheme();
  const [text, changeText] = useNumberText({ value, unitSize, onChange });
  const [isFocused, setIsFocused] = useState(false);
  const highlightColor = isNext || isFocused ? colors.lift : colors.transparent;
  const surface = {
    color: colors.text,
    backgroundColor: isLogged && !isFocused ? colors.transparent : colors.input,
    borderColor: isInvalid ? colors.danger : highlightColor,
  };

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <TextInput
      aria-label={label}
      inputMode={inputMode}
      multiline={IS_MULTILINE}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      selectTextOnFocus
      maxLength={7}
      maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
      placeholder="–"
      placeholderTextColor={colors.textSecondary}
      value={text}
      onChangeText={changeText}
      onFocus={() => setIsFocused(true)}
      onBlur={handleBlur}
      style={[styles.input, surface, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    height: SIZES.touchTarget,
    padding: 0,
    borderRadius: RADIUS.input,
    borderWidth: 1.5,
    fontFamily: FONTS.semiBold,
    fontSize: 16,
    textAlign: 'center',
    textAlignVertical: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
