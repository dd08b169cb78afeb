import { useContext, useRef, useState } from 'react';
import { Easing, withDelay, withSequence, withTiming } from 'react-native-reanimated';
import { SPACING } from '../../theme/index.js';
import { FloatingButtonContext } from './FloatingButtonContext.js';

// Content has at least this much padding, which can pass an edge unseen.
const TOP_PADDING = SPACING.xs;
const BOTTOM_PADDING = SPACING.lg;

const BUTTON_TIMING = { duration: 160, easing: Easing.out(Easing.cubic) };
const BUTTON_RETURN_DELAY_MS = 200;

/**
 * Tells whether a scroll view that has the returned `scrollProps` cuts its content at each edge.
 * The floating button is off screen while the view scrolls.
 */
export function useScrollEdges() {
  const buttonHiddenFraction = useContext(FloatingButtonContext);
  const metricsRef = useRef({ offset: 0, viewHeight: Infinity, contentHeight: 0 });
  const [hasContentAbove, setHasContentAbove] = useState(false);
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(changes) {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, viewHeight, contentHeight } = metricsRef.current;
    setHasContentAbove(offset > TOP_PADDING);
    setHasContentBelow(contentHeight - viewHeight - offset > BOTTOM_PADDING);
  }

  function handleScroll({ nativeEvent }) {
    updateMetrics({ offset: nativeEvent.contentOffset.y });
    // Each event restarts the sequence, so the button returns only after the last one.
    buttonHiddenFraction?.set(
      withSequence(
        withTiming(1, BUTTON_TIMING),
        withDelay(BUTTON_RETURN_DELAY_MS, withTiming(0, BUTTON_TIMING)),
      ),
    );
  }

  const scrollProps = {
    onScroll: handleScroll,
    onLayout: ({ nativeEvent }) => updateMetrics({ viewHeight: nativeEvent.layout.height }),
    onContentSizeChange: (_, contentHeight) => updateMetrics({ contentHeight }),
  };
  return { scrollProps, hasContentAbove, hasContentBelow };
}
