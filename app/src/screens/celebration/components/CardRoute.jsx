import { RouteDrawing } from '../../run/components/RouteDrawing.jsx';
import { CardStats } from './CardStats.jsx';

/** The body of a run's share card, once the athlete has added the route. */
export function CardRoute({ achievement: { runRoute, stats } }) {
  return (
    <>
      <RouteDrawing route={runRoute} />
      <CardStats stats={stats} />
    </>
  );
}
