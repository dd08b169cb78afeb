import { clampNumber, findNearestPoint } from '@kilomile/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { useServices } from '../../../stores/AppContext.js';
import { PULSE_INTENSITY } from '../../../theme/index.js';
import { DateAxis } from './DateAxis.jsx';

const VALUE_AXIS_WIDTH = 42;
const PAN_THRESHOLD = 8;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * The canvas, date axis and gestures of every chart. A tap or a drag selects one of `points`
 * (`{ date, position }`), and a second tap clears it. `renderPlot(plotWidth)` returns SVG elements.
 */
export function ChartFrame({
  label,
  valueText,
  height,
  points,
  selectedPoint,
  onSelect,
  renderPlot,
}) {
  const { haptics } = useServices();
  const [width, setWidth] = useState(0);
  const plotWidth = width - VALUE_AXIS_WIDTH;

  function selectPoint(point) {
    if (point === selectedPoint) return;
    haptics.playPulse(PULSE_INTENSITY.selection);
    onSelect(point);
  }

  function selectAdjacentPoint({ nativeEvent: { actionName } }) {
    const index = selectedPoint ? points.indexOf(selectedPoint) : points.length - 1;
    const offset = actionName === 'increment' ? 1 : -1;
    selectPoint(points[clampNumber(index + offset, 0, points.length - 1)]);
  }

  // A mostly vertical drag fails this gesture, and scrolls the screen.
  const pan = Gesture.Pan()
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
    .runOnJS(true)
    .onUpdate(({ x }) => selectPoint(findNearestPoint(points, x / plotWidth)));
  const tap = Gesture.Tap()
    .maxDistance(PAN_THRESHOLD)
    .runOnJS(true)
    .onStart(({ x }) => {
      const point = findNearestPoint(points, x / plotWidth);
      selectPoint(point === selectedPoint ? null : point);
    });

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={selectAdjacentPoint}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg aria-hidden width="100%" height={height}>
          {width > 0 && renderPlot(plotWidth)}
        </Svg>
        <DateAxis points={points} style={{ marginRight: VALUE_AXIS_WIDTH }} />
      </View>
    </GestureDetector>
  );
}
