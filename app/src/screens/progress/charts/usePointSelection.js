import { useState } from 'react';

/** Returns `[selectedPoint, selectPoint]`. The selection ends when `points` is replaced. */
export function usePointSelection(points) {
  const [point, selectPoint] = useState(null);
  return [points.includes(point) ? point : null, selectPoint];
}
