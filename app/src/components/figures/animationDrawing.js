import { calculateBounds, createCapsule, formatPath } from './capsules.js';
import { calculateLayerBounds, createFloor, listLayers } from './figureLayers.js';
import { solveSkeleton } from './skeleton.js';
import { getTilePose } from './tileDrawing.js';
import { listFrames } from './timeline.js';

const MARGIN = 3;
const MIN_WIDTH = 84;
const MIN_HEIGHT = 40;
const MAT = createCapsule([-22, 30], [40, 30], 30);

/**
 * Draws each distinct frame of one repetition, so that playing it takes no geometry. A layer has
 * one of its `paths` for each, and `pathIndices` lists them in order, from the pose of the tile.
 */
export function drawAnimation(figure, muscles) {
  const frames = listFrames(figure);
  const distinctFrames = [...new Set(frames)];
  const layersByFrame = distinctFrames.map((frame) =>
    listLayers(solveSkeleton(frame, figure.isFront), figure, muscles),
  );
  const pathIndices = frames.map((frame) => distinctFrames.indexOf(frame));
  const firstIndex = frames.findIndex((frame) => frame.start === getTilePose(figure));

  const bounds = figure.isFromAbove
    ? calculateBounds([MAT])
    : calculateLayerBounds(layersByFrame.flat());
  const width = Math.max(bounds.right - bounds.left, MIN_WIDTH) + 2 * MARGIN;
  const height = Math.max(bounds.top, MIN_HEIGHT) + 2 * MARGIN;
  const left = (bounds.left + bounds.right - width) / 2;

  return {
    viewBox: [left, MARGIN - height, width, height].join(' '),
    groundPath: formatPath([figure.isFromAbove ? MAT : createFloor(left + 1, left + width - 1)]),
    layers: layersByFrame[0].map(({ capsules, ...paint }, layerIndex) => ({
      ...paint,
      paths: layersByFrame.map((layers) => formatPath(layers[layerIndex].capsules)),
    })),
    pathIndices: [...pathIndices.slice(firstIndex), ...pathIndices.slice(0, firstIndex)],
  };
}
