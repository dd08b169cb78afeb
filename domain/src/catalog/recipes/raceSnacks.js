export const RACE_SNACKS = [
  {
    id: 'yogurt-with-honey-and-corn-flakes',
    name: 'Yogurt with honey and corn flakes',
    cuisine: 'Greek',
    minutes: 2,
    gramRanges: { 'greek-yogurt': [80, 300], 'corn-flakes': [15, 60], honey: [8, 45] },
    steps: ['Top the yogurt with the corn flakes and honey.'],
  },
  {
    id: 'pretzels-and-a-sports-drink',
    name: 'Pretzels and a sports drink',
    cuisine: 'American',
    minutes: 1,
    gramRanges: { pretzels: [25, 90], 'sports-drink': [250, 500] },
    steps: ['Sip the drink with the pretzels over the afternoon.'],
  },
  {
    id: 'maple-soy-shake',
    name: 'Maple soy shake',
    cuisine: 'Canadian',
    minutes: 3,
    gramRanges: { 'soy-milk': [150, 400], 'soy-protein-powder': [10, 40], 'maple-syrup': [12, 55] },
    steps: ['Shake everything with a few ice cubes.'],
  },
  {
    id: 'rice-cakes-with-jam',
    name: 'Rice cakes with jam',
    cuisine: 'British',
    minutes: 2,
    gramRanges: { 'rice-cakes': [18, 63], jam: [20, 70] },
    steps: ['Spread the rice cakes with a seedless jam.'],
  },
];
