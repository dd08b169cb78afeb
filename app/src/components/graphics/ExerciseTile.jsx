import { DrawingTile } from './DrawingTile.jsx';
import { MOVEMENT_DRAWINGS } from './movementDrawings.js';

export function ExerciseTile({ exercise, size = 40 }) {
  return (
    <DrawingTile drawing={MOVEMENT_DRAWINGS[exercise.pattern]} size={size} strokeWidth={3.4} />
  );
}
