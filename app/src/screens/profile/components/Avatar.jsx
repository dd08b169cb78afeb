import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/index.js';
import { GRADIENTS, RADIUS } from '../../../theme/index.js';

export function Avatar({ name }) {
  const [initial] = name.toUpperCase();

  return (
    <LinearGradient aria-hidden colors={GRADIENTS.hero} style={styles.avatar}>
      <AppText variant="subtitle" color="onPrimary">
        {initial}
      </AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
