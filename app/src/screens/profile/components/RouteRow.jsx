import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../components/index.js';

/** A row that opens `routeName`. Screen readers name it by `title` and read `subtitle` after it. */
export function RouteRow({ routeName, params, ...rowProps }) {
  const navigation = useNavigation();

  return (
    <ListRow
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => navigation.navigate(routeName, params)}
      {...rowProps}
    />
  );
}
