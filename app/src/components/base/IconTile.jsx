import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, createTint, useTheme } from '../../theme/index.js';
import { Icon } from './Icon.jsx';

export const IconTile = memo(function IconTile({ icon, color = 'lift', size = 40 }) {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: createTint(colors[color]) },
      ]}
    >
      <Icon name={icon} color={color} size={size / 2} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.input },
});
