import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText, Icon, PressableScale } from '../../../components/index.js';
import { useTheme } from '../../../theme/index.js';

export function MealActionButton({ icon, label, isLoading = false, onPress, ...pressableProps }) {
  const { colors } = useTheme();
  return (
    <PressableScale
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={styles.button}
      {...pressableProps}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.lift} />
      ) : (
        <Icon name={icon} color="lift" />
      )}
      <AppText variant="micro" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 56 },
});
