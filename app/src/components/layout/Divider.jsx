import { View } from 'react-native';
import { useTheme } from '../../theme/index.js';

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
