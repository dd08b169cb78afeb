const SYNONYM_GROUPS = [
  ['barbecue', 'bbq', 'barbeque'],
  ['canned', 'tinned'],
  ['chili', 'chilli', 'chile'],
  ['chocolate', 'choc'],
  ['dal', 'daal', 'dhal', 'dahl'],
  ['doughnut', 'donut'],
  ['eggplant', 'aubergine', 'brinjal'],
  ['espresso', 'expresso'],
  ['fiber', 'fibre'],
  ['flavored', 'flavoured'],
  ['kebab', 'kabob', 'kabab'],
  ['mayonnaise', 'mayo'],
  ['oatmeal', 'porridge'],
  ['omelette', 'omelet'],
  ['roast', 'roasted'],
  ['sandwich', 'sarnie', 'sanga'],
  ['shrimp', 'prawn'],
  ['soy', 'soya'],
  ['vegetable', 'veggie', 'veg', 'vegetarian'],
  ['yogurt', 'yoghurt'],
  ['zucchini', 'courgette'],
];

// None of these changes which food is meant. "Fried" does, so it is not among them.
const OPTIONAL_WORDS = `
  small medium large big regular mini tall grande venti half one two three single double
  bag bottle bowl can cup glass handful mug packet piece pieces pint plate scoop serving shot side
  slice slices fillet fillets chunks cubes florets sticks spears halves g ml oz tbsp tsp
  fresh frozen homemade leftover organic plain restaurant takeaway takeout
  boneless skinless ripe seedless salted unsalted smooth crunchy spicy mild decaf natural
  baked boiled chopped cooked diced grated grilled poached raw roast roasted seared shredded
  sliced steamed toasted
  costa dominos dunkin greggs kelloggs kfc maccas mcdonalds nandos starbucks subway wendys
`;

export const FOOD_SEARCH_OPTIONS = {
  synonymGroups: SYNONYM_GROUPS,
  optionalWords: OPTIONAL_WORDS.trim().split(/\s+/),
};
