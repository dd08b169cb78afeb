import { memo, useEffect, useState } from 'react';
import { Keyboard, Platform, StyleSheet, TextInput, View } from 'react-native';
import { AppText, useNumberText } from '../../../components/index.js';
import { FONTS, RADIUS, SIZES, useTheme } from '../../../theme/index.js';
import { MAX_TABLE_FONT_SCALE } from './setTableStyles.js';

// On Android a centred single-line input counts as scrollable, and keeps a drag from the list.
const IS_MULTILINE = Platform.OS === 'android';

/** A cell of the set table. Focus selects its text, so typing replaces the value. */
export const SetInput = memo(function SetInput({
  label,
  inputMode,
  prefix,
  value,
  unitSize,
  isLogged,
  isNext,
  isInvalid,
  onChange,
  onEndEditing,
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

  // Neither a closing card nor Android's back button sends a blur event, but both end the editing.
  useEffect(() => {
    if (!isFocused) return undefined;
    const subscription = Keyboard.addListener('keyboardDidHide', onEndEditing);
    return () => {
      subscription.remove();
      onEndEditing();
    };
  }, [isFocused, onEndEditing]);

  return (
    <View style={[styles.cell, style]}>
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
        onBlur={() => setIsFocused(false)}
        style={[styles.input, surface]}
      />
      {prefix && (
        <AppText aria-hidden variant="button" maxFontSizeMultiplier={1} style={styles.prefix}>
          {prefix}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { justifyContent: 'center' },
  input: {
    height: SIZES.touchTarget,
    padding: 0,
    borderRadius: RADIUS.input,
    borderWidth: 1.5,
    fontFamily: FONTS.semiBold,
    fontSize: 16,
    textAlign: 'center',
    textAlignVertical: 'center',
  },
  prefix: { position: 'absolute', left: 7, pointerEvents: 'none' },
});
