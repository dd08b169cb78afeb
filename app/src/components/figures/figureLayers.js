import { listBodyLayers } from './bodyLayers.js';
import { calculateBounds, createCapsule } from './capsules.js';

/** Lists the layers of a figure and its equipment, from back to front. */
export function listLayers(skeleton, figure, muscles) {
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

export function calculateLayerBounds(layers) {
  return calculateBounds(layers.flatMap((layer) => layer.capsules));
}

export function createFloor(left, right) {
  return createCapsule([left, -0.7], [right, -0.7], 0.6);
}
