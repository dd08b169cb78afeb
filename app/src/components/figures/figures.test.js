import { EXERCISES } from '@kilomile/domain';
import { drawAnimation } from './animationDrawing.js';
import { solveLimb } from './limbs.js';
import { getFigure } from './poses/index.js';
import { solveSkeleton } from './skeleton.js';
import { drawTile } from './tileDrawing.js';
import { listFrames } from './timeline.js';
import { getDistance, interpolatePoint } from './vectors.js';

function solveRepetition(exerciseId) {
  const figure = getFigure(exerciseId);
  return listFrames(figure).map((frame) => ({ frame, ...solveSkeleton(frame, figure.isFront) }));
}

describe('a limb', () => {
  const mount = { root: [0, 0], lengths: [5, 5], bendSign: 1 };
  const solvePose = (limb) => solveLimb(mount, limb, limb, 0);
  const roundPoint = (point) => point.map((value) => Math.round(value * 100) / 100 + 0);

  test('bends its joint to reach a target', () => {
    expect(roundPoint(solvePose({ at: [8, 0] }).joint)).toEqual([4, -3, 0]);
  });

  test('swivels its joint toward the viewer', () => {
    expect(roundPoint(solvePose({ at: [8, 0], swivel: 90 }).joint)).toEqual([4, 0, 3]);
  });

  test('does not stretch to a target that is out of reach', () => {
    expect(roundPoint(solvePose({ at: [30, 0] }).end)).toEqual([10, 0, 0]);
  });
});

describe('the catalog’s figures', () => {
  const repetitions = EXERCISES.map(({ id }) => ({ id, skeletons: solveRepetition(id) }));
  const listIdsWithFrame = (isMatch) =>
    repetitions.filter(({ skeletons }) => skeletons.some(isMatch)).map(({ id }) => id);

  function isOffTarget({ start, end, fraction }, limbName, position) {
    const targets = [start[limbName]?.at, end[limbName]?.at];
    return (
      targets.every(Boolean) && getDistance(interpolatePoint(...targets, fraction), position) > 1
    );
  }

  function hasJointJumped(skeleton, index, skeletons) {
    const listJoints = ({ near, far }) => [near.elbow, near.knee, far.elbow, far.knee];
    const previousJoints = listJoints(skeletons.at(index - 1));
    return listJoints(skeleton).some(
      (joint, jointIndex) => getDistance(joint, previousJoints[jointIndex]) > 7,
    );
  }

  function isAboveFloor({ head, near, far }) {
    const listPoints = ({ elbow, hand, knee, heel, toe }) => [elbow, hand, knee, heel, toe];
    return [head, ...listPoints(near), ...listPoints(far)].every((point) => point[1] > 0);
  }

  test('every exercise has a movement of its own', () => {
    expect(
      EXERCISES.filter(({ id }) => getFigure(id).poses.length < 2).map(({ id }) => id),
    ).toEqual([]);
  });

  test('hands and feet stay where they are placed', () => {
    const ids = listIdsWithFrame(
      ({ frame, near, far }) =>
        isOffTarget(frame, 'arm', near.hand) ||
        isOffTarget(frame, 'leg', near.ankle) ||
        isOffTarget(frame, 'farArm', far.hand) ||
        isOffTarget(frame, 'farLeg', far.ankle),
    );

    expect(ids).toEqual([]);
  });

  test('no elbow or knee flips between two frames', () => {
    expect(listIdsWithFrame(hasJointJumped)).toEqual([]);
  });

  test('no joint passes through the floor', () => {
    expect(listIdsWithFrame((skeleton) => !isAboveFloor(skeleton))).toEqual([]);
  });

  test.each([
    'back-squat',
    'front-squat',
    'overhead-squat',
    'deadlift',
    'romanian-deadlift',
    'overhead-press',
  ])('the bar of %s stays over the foot', (exerciseId) => {
    const barPositions = solveRepetition(exerciseId).map(({ near }) => near.hand[0]);

    expect(Math.min(...barPositions)).toBeGreaterThan(0);
    expect(Math.max(...barPositions)).toBeLessThan(6);
  });

  test.each(['clean-and-jerk', 'snatch'])(
    'the bar of %s does not swing away from the body',
    (exerciseId) => {
      const barPositions = solveRepetition(exerciseId).map(({ near }) => near.hand[0]);

      expect(Math.max(...barPositions)).toBeLessThan(10);
    },
  );
});

describe('an exercise outside the catalog', () => {
  const figure = getFigure('custom-exercise');
  const countMuscleLayers = (muscles) =>
    drawTile(figure, muscles).layers.filter(({ color }) => color === 'figureMuscle').length;

  test('stands still', () => {
    expect(drawAnimation(figure, ['chest']).pathIndices).toEqual([0]);
  });

  test('shows the parts that it works', () => {
    expect(countMuscleLayers(['chest', 'forearm'])).toBe(2);
  });
});
