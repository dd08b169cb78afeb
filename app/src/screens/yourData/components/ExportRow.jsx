import { ActivityIndicator } from 'react-native';
import { ListRow, Pill } from '../../../components/index.js';
import { useTheme } from '../../../theme/index.js';

export function ExportRow({ title, format, color, isExporting, onExport, ...rowProps }) {
  const { colors } = useTheme();
  const trailing = isExporting ? (
    <ActivityIndicator aria-hidden color={colors[color]} />
  ) : (
    <Pill icon="share-outline" label={format} color={color} />
  );

  return (
    <ListRow
      aria-label={`Export ${title.toLowerCase()} as ${format}`}
      aria-busy={isExporting}
      title={title}
      color={color}
      trailing={trailing}
      onPress={() => onExport()}
      {...rowProps}
    />
  );
}
