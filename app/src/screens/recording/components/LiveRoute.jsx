import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '../../../components/index.js';
import { useRecordingStore } from '../../../stores/AppContext.js';
import { SPACING } from '../../../theme/index.js';
import { RouteDrawing } from '../../run/components/RouteDrawing.jsx';

/** Fills the free height with the route as it was on mounting. Change its `key` to redraw it. */
export function LiveRoute() {
  const [route] = useState(useRecordingStore((state) => state.calculateLiveRoute));

  return (
    <View style={styles.area}>
      {route ? (
        <RouteDrawing route={route} style={StyleSheet.absoluteFill} />
      ) : (
        <>
          <Icon name="map-outline" size={32} color="textSecondary" />
          <AppText color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
            Your route appears as you run
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 6,
    minHeight: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
