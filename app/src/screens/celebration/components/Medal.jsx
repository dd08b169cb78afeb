import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/index.js';
import { GRADIENTS, RADIUS, createTint } from '../../../theme/index.js';

/** An icon on a disc inside two halos. `gradient` names an entry of GRADIENTS. */
export function Medal({ icon, gradient, size = 192 }) {
  const gradientColors = GRADIENTS[gradient];
  const createHalo = (opacity) => ({ backgroundColor: createTint(gradientColors[0], opacity) });

  return (
    <View style={[styles.circle, { width: size, height: size }, createHalo(0.1)]}>
      <View style={[styles.circle, styles.inner, createHalo(0.18)]}>
        <LinearGradient
          colors={gradientColors}
          start={{ x: 0.1, y: 0.1 }}
          end={{ x: 0.9, y: 0.9 }}
          style={[styles.circle, styles.inner]}
        >
          <Icon name={icon} size={size * 0.36} color="onPrimary" />
        </LinearGradient>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  inner: { width: '84%', height: '84%' },
});
