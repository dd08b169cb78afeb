import { listRoadmapBars } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../hooks/useToday.js';
import { RoadmapBar } from './RoadmapBar.jsx';

/** Each week's distance as a bar, filled up to its longest run. */
export function RoadmapChart({ weeks, height }) {
  const bars = listRoadmapBars(weeks, useToday());

  return (
    <View
      accessible
      role="img"
      aria-label="Chart of your training in each week"
      style={styles.chart}
    >
      {bars.map((bar) => (
        <RoadmapBar key={bar.startDate} bar={bar} height={height} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
});
