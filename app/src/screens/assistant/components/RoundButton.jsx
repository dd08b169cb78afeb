import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/index.js';
import { RADIUS } from '../../../theme/index.js';

export function RoundButton({ isPrimary = false, ...buttonProps }) {
  return (
    <IconButton
      fill={isPrimary ? 'assistantFill' : 'input'}
      color={isPrimary ? 'onPrimary' : 'text'}
      style={styles.button}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.round },
});
