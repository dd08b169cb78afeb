// A qualifier can make the food name after it a substitute without some of its tags, as in "oat
// milk". Flavours do not count: a hazelnut latte has milk. An entry without `names` applies to any
// food. Words are singular, and "dairy-free" is written "dairyfree". Model-labelled.

const NUTS = ['nut', 'almond', 'cashew', 'hazelnut', 'macadamia', 'peanut', 'pistachio', 'walnut'];
const SEEDS = ['seed', 'flax', 'hemp', 'sesame', 'sunflower'];
const PULSES = ['bean', 'chickpea', 'lentil', 'pea', 'soy', 'soya'];
const MILK_PRODUCTS = ['yogurt', 'yoghurt', 'cream', 'creamer', 'cheese', 'cream cheese'];
const MILK_DRINKS = ['latte', 'cappuccino', 'protein shake', 'protein powder'];
const MEAT_PRODUCTS = ['meat', 'bacon', 'burger', 'meatball', 'mince', 'sausage', 'steak'];

const SUBSTITUTES = [
  {
    qualifiers: [...NUTS, ...SEEDS, ...PULSES, 'coconut', 'oat', 'rice'],
    names: ['milk'],
    removedTags: ['dairy'],
  },
  {
    qualifiers: [...NUTS, ...SEEDS, 'apple', 'coconut'],
    names: ['butter'],
    removedTags: ['dairy'],
  },
  {
    qualifiers: ['almond', 'cashew', 'coconut', 'oat', 'soy', 'soya'],
    names: MILK_PRODUCTS,
    removedTags: ['dairy'],
  },
  { qualifiers: ['hemp', 'oat', 'pea', 'soy', 'soya'], names: MILK_DRINKS, removedTags: ['dairy'] },
  {
    qualifiers: [...NUTS, ...PULSES, 'buckwheat', 'coconut', 'corn', 'rice'],
    names: ['flour'],
    removedTags: ['gluten'],
  },
  { qualifiers: ['chickpea', 'lentil', 'rice'], names: ['pasta'], removedTags: ['gluten'] },
  { qualifiers: ['chia', 'flax'], names: ['egg'], removedTags: ['egg'] },
  {
    qualifiers: [...PULSES, 'cauliflower', 'seitan', 'tempeh', 'tofu', 'vegetarian', 'veggy'],
    names: MEAT_PRODUCTS,
    removedTags: ['meat', 'pork'],
  },
  {
    qualifiers: ['vegan', 'plant', 'plantbased'],
    names: [
      ...['milk', 'butter', 'ice cream', 'mayo', 'mayonnaise'],
      ...MILK_PRODUCTS,
      ...MILK_DRINKS,
      ...MEAT_PRODUCTS,
    ],
    removedTags: ['dairy', 'egg', 'meat', 'pork'],
  },
  { qualifiers: ['dairyfree', 'nondairy'], removedTags: ['dairy'] },
  { qualifiers: ['eggfree'], removedTags: ['egg'] },
  { qualifiers: ['glutenfree'], removedTags: ['gluten'] },
  { qualifiers: ['meatfree'], removedTags: ['meat', 'pork'] },
  { qualifiers: ['nutfree'], removedTags: ['peanut', 'treeNut'] },
  { qualifiers: ['soyfree'], removedTags: ['soy'] },
];

/** Makes one word of each qualifier in `text`, so that "dairy-free" names no dairy. */
export function joinQualifiers(text) {
  return text
    .replace(/\b(\w+)[-‑]free\b/gi, '$1free')
    .replace(/\b(dairy|egg|gluten|meat|nut|soy)(?: free|less)\b/gi, '$1free')
    .replace(/\bnon[-‑ ]dairy\b/gi, 'nondairy')
    .replace(/\bplant[-‑ ]based\b/gi, 'plantbased');
}

/** Returns the tags that the food `name` lacks when the word `qualifier` precedes it. */
export function listRemovedTags(qualifier, name) {
  return SUBSTITUTES.filter(
    ({ qualifiers, names = [name] }) => qualifiers.includes(qualifier) && names.includes(name),
  ).flatMap(({ removedTags }) => removedTags);
}
