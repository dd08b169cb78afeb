import { Pill } from '../../../components/index.js';

/** `formatChange` formats the size of `change`; the pill adds its sign. */
export function ChangePill({ change, color, formatChange }) {
  const size = formatChange(Math.abs(change));
  if (size === formatChange(0)) return <Pill label="No change" color={color} />;
  if (change > 0) return <Pill icon="trending-up" label={`+${size}`} color={color} />;
  return <Pill icon="trending-down" label={`−${size}`} color={color} />;
}
