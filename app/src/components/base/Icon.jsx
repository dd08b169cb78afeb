import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../theme/index.js';

export function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
