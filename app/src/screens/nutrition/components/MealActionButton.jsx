import { StyleSheet } from 'react-native';
import { AppText, Icon, PressableScale } from '../../../components/index.js';

export function MealActionButton({ icon, label, onPress, ...pressableProps }) {
  return (
    <PressableScale onPress={() => onPress()} style={styles.button} {...pressableProps}>
      <Icon name={icon} color="lift" />
      <AppText variant="micro" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 10 },
});
