import { StyleSheet } from 'react-native';
import { CheckMark, Icon, PressableScale } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { RADIUS, SIZES, useTheme } from '../../../theme/index.js';

export function SetCheckButton({ label, isChecked, onPress }) {
  const { colors } = useTheme();
  const [toggleSet] = useAsyncAction(onPress);

  return (
    <PressableScale
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => toggleSet()}
      style={[styles.button, { backgroundColor: isChecked ? colors.successFill : colors.input }]}
    >
      {isChecked ? (
        <CheckMark isChecked fill="successFill" size={32} />
      ) : (
        <Icon name="checkmark-sharp" size={22} color="textSecondary" />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
  },
});
