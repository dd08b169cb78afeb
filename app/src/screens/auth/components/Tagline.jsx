import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/index.js';

export function Tagline() {
  return (
    <View accessible role="heading" aria-label="Lift. Run. Eat. One plan.">
      <AppText variant="display" allowFontScaling={false}>
        <AppText variant="display" color="lift">
          {'LIFT. '}
        </AppText>
        <AppText variant="display" color="run">
          {'RUN. '}
        </AppText>
        <AppText variant="display" color="success">
          EAT.
        </AppText>
      </AppText>
      <AppText variant="display" allowFontScaling={false} style={styles.secondLine}>
        ONE PLAN.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  secondLine: { marginTop: -10 },
});
