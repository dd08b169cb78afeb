import { hasLegMuscle } from './bodyLayers.js';
import { formatPath } from './capsules.js';
import { calculateLayerBounds, createFloor, listLayers } from './figureLayers.js';
import { solveSkeleton } from './skeleton.js';
import { createStillFrame } from './timeline.js';

const MARGIN = 5;
const MIN_SIZE = 64;
// A load within this distance of the body is in the tile. Distant pulleys and levers are cropped.
const LOAD_RANGE = 14;
const MIN_UPRIGHT_HIP_HEIGHT = 41;
const MAX_UPRIGHT_ANGLE = 30;
const MID_THIGH_HEIGHT = 32;

function calculateCrop(layers, skeleton, areLegsStatic) {
  const movingLayers = layers.filter((layer) => layer.color !== 'figureFrame');
  const loaded = calculateLayerBounds(movingLayers);
  const body = calculateLayerBounds(movingLayers.filter((layer) => layer.color !== 'figureLoad'));
  const isUpright =
    skeleton.hip[1] - body.bottom > MIN_UPRIGHT_HIP_HEIGHT &&
    Math.abs(skeleton.torsoAngle) < MAX_UPRIGHT_ANGLE;
  const isNarrow = body.right - body.left < MIN_SIZE - 2 * MARGIN;
  // Static legs would make the rest of a tall figure too small to read.
  const croppedHeight = areLegsStatic && isUpright && isNarrow ? MID_THIGH_HEIGHT : 0;

  return {
    left: Math.max(loaded.left, body.left - LOAD_RANGE),
    right: Math.min(loaded.right, body.right + LOAD_RANGE),
    top: Math.min(loaded.top, body.top + LOAD_RANGE),
    bottom: body.bottom + croppedHeight,
  };
}

/** Joins adjacent layers of one paint. Outlines then cross at the joints, too finely to show. */
function mergeLayers(layers) {
  const mergedLayers = [];
  for (const layer of layers) {
    const previous = mergedLayers.at(-1);
    const isSamePaint = ['color', 'isOutlined', 'isTranslucent'].every(
      (key) => previous?.[key] === layer[key],
    );
    if (isSamePaint) previous.capsules = [...previous.capsules, ...layer.capsules];
    else mergedLayers.push({ ...layer });
  }
  return mergedLayers;
}

export function getTilePose({ poses, tileIndex = -1 }) {
  return poses.at(tileIndex);
}

/** Returns one pose of `figure`, as a square `viewBox` and layers with a `path` each. */
export function drawTile(figure, muscles) {
  const skeleton = solveSkeleton(createStillFrame(getTilePose(figure)), figure.isFront);
  const layers = listLayers(skeleton, figure, muscles);
  const areLegsStatic =
    !hasLegMuscle(muscles) && figure.poses.every(({ leg }) => leg === figure.poses[0].leg);
  const crop = calculateCrop(layers, skeleton, areLegsStatic);
  const size = Math.max(
    MIN_SIZE,
    Math.max(crop.right - crop.left, crop.top - crop.bottom) + 2 * MARGIN,
  );
  const left = (crop.left + crop.right - size) / 2;
  const top = (crop.top + crop.bottom + size) / 2;
  const floorLayers = figure.isFromAbove
    ? []
    : [
        {
          color: 'figureFrame',
          capsules: [createFloor(left + 2 * MARGIN, left + size - 2 * MARGIN)],
        },
      ];

  return {
    viewBox: [left, -top, size, size].join(' '),
    layers: mergeLayers([...floorLayers, ...layers]).map(({ capsules, ...paint }) => ({
      ...paint,
      path: formatPath(capsules),
    })),
  };
}
