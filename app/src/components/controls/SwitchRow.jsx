import { Switch } from 'react-native';
import { useTheme } from '../../theme/index.js';
import { ListRow } from '../layout/ListRow.jsx';

export function SwitchRow({ title, value, onChange, ...rowProps }) {
  const { colors } = useTheme();
  const control = (
    <Switch
      aria-label={title}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors.muted, true: colors.primary }}
      thumbColor={colors.onPrimary}
    />
  );

  return <ListRow title={title} trailing={control} {...rowProps} />;
}
