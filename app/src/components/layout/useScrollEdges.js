import { useContext, useRef, useState } from 'react';
import { SPACING } from '../../theme/index.js';
import { FloatingButtonContext } from './FloatingButtonContext.js';

// Content has at least this much padding, which can pass an edge unseen.
const TOP_PADDING = SPACING.xs;
const BOTTOM_PADDING = SPACING.lg;

/**
 * Tells whether a scroll view that has the returned `scrollProps` cuts its content at each edge.
 * Scrolling down moves the floating button aside, until the end or a scroll up.
 */
export function useScrollEdges() {
  const isButtonAside = useContext(FloatingButtonContext);
  const metricsRef = useRef({ offset: 0, viewHeight: Infinity, contentHeight: 0 });
  const [hasContentAbove, setHasContentAbove] = useState(false);
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(changes) {
    const previousOffset = metricsRef.current.offset;
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, viewHeight, contentHeight } = metricsRef.current;
    const isAboveEnd = contentHeight - viewHeight - offset > BOTTOM_PADDING;
    setHasContentAbove(offset > TOP_PADDING);
    setHasContentBelow(isAboveEnd);
    if (offset !== previousOffset)
      isButtonAside?.set(offset > Math.max(previousOffset, TOP_PADDING) && isAboveEnd);
  }

  const scrollProps = {
    onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y }),
    onLayout: ({ nativeEvent }) => updateMetrics({ viewHeight: nativeEvent.layout.height }),
    onContentSizeChange: (_, contentHeight) => updateMetrics({ contentHeight }),
  };
  return { scrollProps, hasContentAbove, hasContentBelow };
}
