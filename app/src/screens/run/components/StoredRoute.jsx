import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, ListRow } from '../../../components/index.js';
import { useRunRoute } from '../../../stores/recording/useRunRoute.js';
import { useTheme } from '../../../theme/index.js';
import { ROUTE_BOX, RouteDrawing } from './RouteDrawing.jsx';

/** Draws the route `routeId`, which is downloaded if another phone recorded it. */
export function StoredRoute({ routeId }) {
  const { colors } = useTheme();
  const { result: route, error, retryQuery } = useRunRoute(routeId);

  if (route) return <RouteDrawing route={route} />;
  if (error?.code === 'not_found') return null;
  if (error) {
    return (
      <ListRow
        icon="map-outline"
        color="run"
        title="The route didn’t load"
        subtitle={error.message}
        trailing={<Button label="Retry" variant="text" isCompact onPress={retryQuery} />}
      />
    );
  }
  return (
    <View style={styles.placeholder}>
      <ActivityIndicator aria-label="Loading the route" color={colors.textSecondary} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    width: '100%',
    aspectRatio: ROUTE_BOX.width / ROUTE_BOX.height,
    justifyContent: 'center',
  },
});
