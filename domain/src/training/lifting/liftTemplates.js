// A template lists groups of slots, most important first. A short session drops whole groups from
// the end, so a push and its pull stay together. `rank` 1 asks for a pattern's second-best exercise.

const createMain = (pattern, rank = 0) => ({ role: 'main', pattern, rank });
const createSecondary = (pattern, rank = 0) => ({ role: 'secondary', pattern, rank });
const createAccessory = (pattern) => ({ role: 'accessory', pattern, rank: 0 });

const TEMPLATES_BY_FOCUS = {
  lower: [
    [
      [createMain('squat'), createSecondary('hinge')],
      [createSecondary('lunge')],
      [createAccessory('calf')],
      [createAccessory('kneeFlexion')],
      [createAccessory('coreFront')],
    ],
    [
      [createMain('hinge', 1), createSecondary('squat', 1)],
      [createSecondary('hipExtension')],
      [createAccessory('hipAbduction')],
      [createAccessory('coreSide')],
    ],
  ],
  upper: [
    [
      [createMain('horizontalPush'), createMain('horizontalPull')],
      [createSecondary('verticalPush'), createSecondary('verticalPull')],
      [createAccessory('triceps'), createAccessory('biceps')],
    ],
    [
      [createMain('verticalPush'), createMain('verticalPull')],
      [createSecondary('horizontalPush', 1), createSecondary('horizontalPull', 1)],
      [createAccessory('sideShoulder'), createAccessory('rearShoulder')],
    ],
  ],
  full: [
    [
      [createMain('squat'), createSecondary('horizontalPush'), createSecondary('horizontalPull')],
      [createSecondary('hinge')],
      [createAccessory('coreFront')],
      [createAccessory('calf')],
    ],
    [
      [createMain('hinge', 1), createSecondary('verticalPush'), createSecondary('verticalPull')],
      [createSecondary('lunge')],
      [createAccessory('coreSide')],
      [createAccessory('hipAbduction')],
    ],
    [
      [
        createMain('squat', 1),
        createSecondary('horizontalPush', 1),
        createSecondary('horizontalPull', 1),
      ],
      [createSecondary('hipExtension')],
      [createAccessory('coreSide')],
    ],
  ],
};

// Beside a lower-body day, the full-body day trains the variations of that week's other lifts.
const VARIATION_TEMPLATE = [
  [
    createMain('hinge', 1),
    createSecondary('horizontalPush', 1),
    createSecondary('horizontalPull', 1),
  ],
  [createSecondary('squat', 1)],
  [createAccessory('coreSide')],
];

/** Returns the template of `entry`, varied from the earlier lifts of its week's `layout`. */
export function getLiftTemplate(entry, layout) {
  const templates = TEMPLATES_BY_FOCUS[entry.focus];
  if (entry.focus === 'full' && layout.some(({ focus }) => focus === 'lower'))
    return VARIATION_TEMPLATE;
  const occurrenceIndex = layout.filter(({ focus }) => focus === entry.focus).indexOf(entry);
  return templates[occurrenceIndex % templates.length];
}
