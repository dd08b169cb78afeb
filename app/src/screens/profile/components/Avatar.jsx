import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/index.js';
import { RADIUS, useTheme } from '../../../theme/index.js';

export function Avatar({ name }) {
  const { colors } = useTheme();
  const [initial] = name.toUpperCase();

  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors.runFill }]}>
      <AppText variant="title" color="onRunFill" allowFontScaling={false}>
        {initial}
      </AppText>
    </View>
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
