import { getProgramme } from './liftBlocks.js';

// A template lists groups of slots, most important first. A session has the first group, and each
// later one that fits, so a push and its pull stay together. `rank` 1 asks for a pattern's
// second-best exercise: for the hinge, that is the deadlift.

const createMain = (pattern, rank = 0) => ({ role: 'main', pattern, rank });
const createSecondary = (pattern, rank = 0) => ({ role: 'secondary', pattern, rank });
const createAccessory = (pattern) => ({ role: 'accessory', pattern, rank: 0 });
const createAccessories = (...patterns) => patterns.map(createAccessory);

const ARMS = createAccessories('triceps', 'biceps');

const LOWER_TEMPLATES = [
  [
    [createMain('squat'), createSecondary('hinge')],
    [createSecondary('lunge')],
    createAccessories('calf', 'kneeFlexion'),
    createAccessories('coreFront'),
  ],
  [
    [createMain('hinge', 1), createSecondary('squat')],
    [createSecondary('hipExtension')],
    createAccessories('hipAbduction', 'coreSide'),
  ],
];

const UPPER_TEMPLATES = [
  [
    [createMain('horizontalPush'), createMain('horizontalPull')],
    [createSecondary('verticalPush'), createSecondary('verticalPull')],
    ARMS,
  ],
  [
    [createMain('verticalPush'), createMain('verticalPull'), createSecondary('horizontalPush')],
    [createSecondary('horizontalPull', 1)],
    createAccessories('sideShoulder', 'rearShoulder'),
  ],
];

const FULL_TEMPLATES = [
  [
    [
      createMain('squat'),
      createMain('horizontalPush'),
      createSecondary('horizontalPull'),
      createSecondary('hinge'),
    ],
    createAccessories('verticalPush', 'verticalPull'),
    createAccessories('coreFront', 'calf'),
  ],
  [
    [
      createMain('hinge', 1),
      createSecondary('horizontalPush'),
      createSecondary('verticalPull'),
      createSecondary('squat'),
    ],
    createAccessories('sideShoulder', 'horizontalPull'),
    createAccessories('coreSide', 'hipAbduction'),
  ],
  [
    [
      createMain('squat', 1),
      createMain('verticalPush'),
      createSecondary('horizontalPull', 1),
      createSecondary('hipExtension'),
    ],
    createAccessories('lunge', 'coreFront'),
  ],
];

// Beside a lower-body and an upper-body day, the full-body day trains variations of their lifts.
const VARIATION_TEMPLATE = [
  [
    createMain('hinge', 1),
    createSecondary('horizontalPush', 1),
    createSecondary('horizontalPull', 1),
    createSecondary('squat', 1),
  ],
  createAccessories('sideShoulder', 'coreSide'),
];

const TEMPLATES_BY_FOCUS = { lower: LOWER_TEMPLATES, upper: UPPER_TEMPLATES, full: FULL_TEMPLATES };

// Building muscle adds direct arm work, and sets for the muscles that would otherwise get few.
function addMuscleGroups([firstGroup, ...laterGroups], focus) {
  const otherGroups = laterGroups.filter((group) => group !== ARMS);
  if (focus === 'lower') return [firstGroup, ...otherGroups];
  if (focus === 'upper') return [firstGroup, ARMS, ...otherGroups, createAccessories('chestFly')];
  return [
    firstGroup,
    ARMS,
    otherGroups[0],
    createAccessories('chestFly', 'kneeFlexion'),
    createAccessories('kneeExtension'),
    ...otherGroups.slice(1),
  ];
}

function selectTemplate(lift, lifts, programme) {
  const isVariationDay = lift.focus === 'full' && lifts.some(({ focus }) => focus === 'lower');
  if (isVariationDay) return programme === 'strength' ? FULL_TEMPLATES[1] : VARIATION_TEMPLATE;

  const templates = TEMPLATES_BY_FOCUS[lift.focus];
  const occurrenceIndex = lifts.filter(({ focus }) => focus === lift.focus).indexOf(lift);
  return templates[occurrenceIndex % templates.length];
}

/** Returns the template of `lift`, varied from the earlier ones among its week's `lifts`. */
export function getLiftTemplate(lift, { lifts, profile }) {
  const programme = getProgramme(profile);
  const template = selectTemplate(lift, lifts, programme);
  return programme === 'muscle' ? addMuscleGroups(template, lift.focus) : template;
}
