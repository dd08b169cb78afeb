import { layOutRoute } from '@kilomile/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { DARK_COLORS } from '../../../theme/index.js';

export const ROUTE_BOX = { width: 326, height: 172, padding: 12 };

// These colours are the same in both themes, so the drawing also serves the share card.
const { runFill, onRunFill, onPrimary, zone1, zone3, zone5 } = DARK_COLORS;

const joinPaths = (lines) => lines.map(({ path }) => path).join('');

/** The shape of a run, without a map. Work steps are red, pauses dotted, the start is green and the finish dark. */
export const RouteDrawing = memo(function RouteDrawing({ route, style = styles.drawing }) {
  const { lines, gaps, start, end } = layOutRoute(route, ROUTE_BOX);
  const wholePath = joinPaths(lines);
  const workPath = joinPaths(lines.filter(({ isWork }) => isWork));

  return (
    <View accessible role="img" aria-label="Your route" style={style}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${ROUTE_BOX.width} ${ROUTE_BOX.height}`}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={joinPaths(gaps)} stroke={zone1} strokeWidth={2} strokeDasharray={[0.1, 6]} />
          <Path d={wholePath} stroke={runFill} strokeOpacity={0.14} strokeWidth={13} />
          <Path d={wholePath} stroke={runFill} strokeWidth={4} />
          <Path d={workPath} stroke={zone5} strokeWidth={4.5} />
        </G>
        <G stroke={onPrimary} strokeWidth={2}>
          <Circle cx={end.x} cy={end.y} r={5} fill={onRunFill} />
          <Circle cx={start.x} cy={start.y} r={7} fill={zone3} />
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  drawing: { width: '100%', aspectRatio: ROUTE_BOX.width / ROUTE_BOX.height },
});
