import { useContext, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { FONTS, RADIUS, SIZES, SPACING, useTheme } from '../../theme/index.js';
import { AppText } from '../base/AppText.jsx';
import { Icon } from '../base/Icon.jsx';
import { IsPresentedContext } from '../feedback/useModalLifecycle.js';

const BORDER_WIDTH = 1.5;

/** A text input without a visible label. `unit` is shown after the text. */
export function InputBox({
  ref,
  icon,
  unit,
  isInvalid = false,
  autoFocus = false,
  style,
  inputStyle,
  onBlur,
  ...inputProps
}) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.lift : colors.inputBorder;
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current);

  // The native `autoFocus` runs before an Android modal's window is focusable, and opens no keyboard.
  const isPresented = useContext(IsPresentedContext);
  useEffect(() => {
    if (autoFocus && isPresented) inputRef.current.focus();
  }, [autoFocus, isPresented]);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.input, borderColor: isInvalid ? colors.danger : focusColor },
        style,
      ]}
    >
      {icon && <Icon name={icon} color="textSecondary" />}
      <TextInput
        ref={inputRef}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={1.6}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
          inputStyle,
        ]}
        {...inputProps}
      />
      {unit && (
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {unit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADIUS.input,
    borderWidth: BORDER_WIDTH,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.button - 2 * BORDER_WIDTH,
    padding: 0,
    fontFamily: FONTS.medium,
    fontSize: 16,
  },
  multiline: { minHeight: 112, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
