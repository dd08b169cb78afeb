import { useRef, useState } from 'react';
import { SPACING } from '../../theme/index.js';

// Content has at least this much padding, which can pass an edge unseen.
const TOP_PADDING = SPACING.xs;
const BOTTOM_PADDING = SPACING.lg;

/** Tells whether a scroll view that has the returned `scrollProps` cuts its content at each edge. */
export function useScrollEdges() {
  const metricsRef = useRef({ offset: 0, viewHeight: Infinity, contentHeight: 0 });
  const [hasContentAbove, setHasContentAbove] = useState(false);
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(changes) {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, viewHeight, contentHeight } = metricsRef.current;
    setHasContentAbove(offset > TOP_PADDING);
    setHasContentBelow(contentHeight - viewHeight - offset > BOTTOM_PADDING);
  }

  const scrollProps = {
    onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y }),
    onLayout: ({ nativeEvent }) => updateMetrics({ viewHeight: nativeEvent.layout.height }),
    onContentSizeChange: (_, contentHeight) => updateMetrics({ contentHeight }),
  };
  return { scrollProps, hasContentAbove, hasContentBelow };
}
