import { listBodyLayers } from './bodyLayers.js';
import { calculateBounds, createCapsule, formatCapsule } from './capsules.js';
import { solveSkeleton } from './skeleton.js';
import { createStillFrame, listFrames } from './timeline.js';

const TILE_MARGIN_RATIO = 0.08;
// A load within this distance of the body is in the tile. Distant pulleys and levers are cropped.
const TILE_LOAD_RANGE = 12;
const MIN_SCENE_WIDTH = 84;
const MIN_SCENE_HEIGHT = 56;
const SCENE_MARGIN = 4;
const MAT = createCapsule([-22, 30], [38, 30], 30);

function createFloor(left, right) {
  return createCapsule([left, -0.7], [right, -0.7], 0.6);
}

function listLayers(figure, muscles, frame) {
  const skeleton = solveSkeleton(frame, figure.isFront);
  const equipment = (figure.equipment ?? []).flatMap((piece) => piece(skeleton));
  const selectCapsules = (layer) => equipment.filter((capsule) => capsule.layer === layer);

  return [
    { color: 'figureFrame', capsules: selectCapsules('frame') },
    { color: 'figureLoad', capsules: selectCapsules('rearLoad') },
    ...listBodyLayers(skeleton, figure, muscles),
    { color: 'figureFrame', capsules: selectCapsules('frontFrame') },
    { color: 'figureLoad', capsules: selectCapsules('plate'), isTranslucent: true },
    { color: 'figureLoad', capsules: selectCapsules('load') },
  ].filter((layer) => layer.capsules.length > 0);
}

function formatPath(capsules) {
  return capsules.map(formatCapsule).join('');
}

/** Joins adjacent layers of one paint. The outlines then cross at joints, too finely to show in a tile. */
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

function calculateLayerBounds(layers) {
  return calculateBounds(layers.flatMap((layer) => layer.capsules));
}

function getTilePose({ poses, tileIndex = -1 }) {
  return poses.at(tileIndex);
}

/** Returns a figure's most telling pose, as a square `viewBox` and layers with a `path` each. */
export function drawTile(figure, muscles) {
  const layers = listLayers(figure, muscles, createStillFrame(getTilePose(figure)));
  const movingLayers = layers.filter((layer) => layer.color !== 'figureFrame');
  const loaded = calculateLayerBounds(movingLayers);
  const body = calculateLayerBounds(movingLayers.filter((layer) => layer.color !== 'figureLoad'));
  const left = Math.max(loaded.left, body.left - TILE_LOAD_RANGE);
  const right = Math.min(loaded.right, body.right + TILE_LOAD_RANGE);
  const top = Math.min(loaded.top, body.top + TILE_LOAD_RANGE);
  const size = Math.max(right - left, top - loaded.bottom) * (1 + 2 * TILE_MARGIN_RATIO);

  return {
    viewBox: [(left + right - size) / 2, -(top + loaded.bottom + size) / 2, size, size].join(' '),
    layers: mergeLayers(layers).map(({ capsules, ...paint }) => ({
      ...paint,
      path: formatPath(capsules),
    })),
  };
}

/**
 * Draws each distinct frame of one repetition. A layer has one of its `paths` for each of them, and
 * `pathIndices` lists the ones to show, in order, starting from the pose of the tile.
 */
export function drawAnimation(figure, muscles) {
  const frames = listFrames(figure);
  const distinctFrames = [...new Set(frames)];
  const layersByFrame = distinctFrames.map((frame) => listLayers(figure, muscles, frame));
  const pathIndices = frames.map((frame) => distinctFrames.indexOf(frame));
  const firstIndex = frames.findIndex((frame) => frame.start === getTilePose(figure));

  const bounds = figure.isFromAbove
    ? calculateBounds([MAT])
    : calculateLayerBounds(layersByFrame.flat());
  const width = Math.max(bounds.right - bounds.left, MIN_SCENE_WIDTH) + 2 * SCENE_MARGIN;
  const left = (bounds.left + bounds.right - width) / 2;
  const top = Math.max(bounds.top, MIN_SCENE_HEIGHT) + SCENE_MARGIN;

  return {
    viewBox: [left, -top, width, top + SCENE_MARGIN].join(' '),
    groundPath: formatCapsule(figure.isFromAbove ? MAT : createFloor(left + 1, left + width - 1)),
    layers: layersByFrame[0].map(({ capsules, ...paint }, layerIndex) => ({
      ...paint,
      paths: layersByFrame.map((layers) => formatPath(layers[layerIndex].capsules)),
    })),
    pathIndices: [...pathIndices.slice(firstIndex), ...pathIndices.slice(0, firstIndex)],
  };
}
