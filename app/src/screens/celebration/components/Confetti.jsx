import { ConfettiPiece } from './ConfettiPiece.jsx';

const PIECE_COUNT = 32;
const COLORS = ['runFill', 'carbs', 'successFill', 'assistant'];
const MIN_DISTANCE = 88;
const MAX_DISTANCE = 184;
// The fan leaves out the bottom of the circle, where the title is.
const FAN_RADIANS = 1.36 * Math.PI;
// Multiples of the golden ratio scatter evenly, without a random number generator.
const GOLDEN_RATIO = 1.618034;

const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => {
  const angle = (index / (PIECE_COUNT - 1) - 0.5) * FAN_RADIANS;
  const scatter = (index * GOLDEN_RATIO) % 1;
  const distance = MIN_DISTANCE + scatter * (MAX_DISTANCE - MIN_DISTANCE);
  return {
    x: Math.sin(angle) * distance,
    y: -Math.cos(angle) * distance,
    rotationDeg: 180 + scatter * 540,
    length: 8 + (index % 3) * 3,
    color: COLORS[index % COLORS.length],
  };
});

/** Bursts from the centre of its parent as the shared value `spread` goes from 0 to 1. */
export function Confetti({ spread }) {
  return PIECES.map((piece, index) => <ConfettiPiece key={index} spread={spread} {...piece} />);
}
