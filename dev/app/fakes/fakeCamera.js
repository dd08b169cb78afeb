import { useDevStore } from '../devStore.js';

// [colour, centre x, centre y, radius x, radius y, rotation], back to front: the table, the plate,
// then the rice, salmon, broccoli and sauce that the stand-in model reports.
const PLATE_ELLIPSES = [
  ['#8a6a4f', 512, 384, 800, 800, 0],
  ['#6f533c', 524, 398, 256, 256, 0],
  ['#cbd5dc', 512, 384, 256, 256, 0],
  ['#dde5ea', 512, 384, 214, 214, 0],
  ['#fffdf5', 424, 330, 98, 84, -0.5],
  ['#e4744a', 520, 482, 138, 58, -0.2],
  ['#f6a583', 450, 496, 6, 42, -0.2],
  ['#f6a583', 497, 487, 6, 50, -0.2],
  ['#f6a583', 544, 477, 6, 50, -0.2],
  ['#f6a583', 591, 468, 6, 42, -0.2],
  ['#2f7d3a', 584, 272, 44, 42, 0],
  ['#3f9448', 640, 322, 42, 40, 0],
  ['#57a85a', 578, 338, 38, 36, 0],
  ['#b5c968', 668, 396, 30, 22, 0.4],
];

function drawPlateBase64() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 1024, height: 768 });
  const context = canvas.getContext('2d');
  for (const [color, ...geometry] of PLATE_ELLIPSES) {
    context.fillStyle = color;
    context.beginPath();
    context.ellipse(...geometry, 0, 2 * Math.PI);
    context.fill();
  }
  return canvas.toDataURL('image/jpeg').split(',')[1];
}

export function createFakeCamera() {
  return {
    async pickPhoto() {
      if (useDevStore.getState().permissionOutcome === 'denied') return { status: 'denied' };
      return { status: 'picked', imageBase64: drawPlateBase64() };
    },
  };
}
