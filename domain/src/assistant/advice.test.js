import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addChatExchange, buildChatRecords } from '@kilomile/test/factories/chats.js';

const NOTICE = 'Advice only. Nothing has changed.';
const records = buildChatRecords({ meals: [] });

function relayText(modelText, dietExclusions = []) {
  const profile = { ...records.profile.profile, dietExclusions };
  const exchange = { assistant: 'coach', intent: { type: 'answer' }, modelText };
  return addChatExchange({ ...records, profile: { profile } }, exchange).text;
}

for (const text of [
  'Done! Your long run has been moved',
  'I’ve swapped it.',
  'Ya está cambiado.',
]) {
  test(`marks "${text}" as advice that changed nothing`, () => {
    assert.equal(relayText(text), `${text}\n\n${NOTICE}`);
  });
}

test('says which exclusion withheld an answer, without the food', () => {
  assert.equal(
    relayText('A handful of almonds makes a good snack.', ['treeNut']),
    'I’m not showing my answer, because it named a food that you leave out (tree nuts). Nothing has changed. The dishes and swaps that I propose always follow your diet.',
  );
});

const WITHHELD_TEXTS = [
  ['treeNut', 'Try an almond.'],
  ['treeNut', 'Try **ALMONDS**—they travel well.'],
  ['treeNut', 'Have an almond croissant.'],
  ['treeNut', 'Stir in some pesto.'],
  ['treeNut', 'Use dairy-free cashew yogurt.'],
  ['peanut', 'Order the pad thai.'],
  ['peanut', 'Snack on nuts.'],
  ['peanut', 'Toast with peanut-butter works.'],
  ['dairy', 'Add a scoop of whey.'],
  ['dairy', 'Eat peanuts, butter and jam.'],
  ['dairy', 'Have some buttered toast.'],
  ['dairy', 'A cheesy potato would do.'],
  ['egg', 'Try a slice of brioche.'],
  ['shellfish', 'Seafood is lean.'],
  ['gluten', 'Eat spaghetti the night before.'],
  ['sesame', 'Dip carrots in hummus.'],
  ['meat', 'Chicken is rich in protein.'],
  ['treeNut', 'Spread cashew butter on it.'],
  ['gluten', 'Use oat milk.'],
  ['dairy', 'Have oats with milk.'],
  ['dairy', 'Try lactose-free milk.'],
  ['dairy', 'Order a hazelnut latte.'],
  ['dairy', 'Have some hazelnut milk chocolate.'],
  ['dairy', 'Have gluten-free cake.'],
  ['egg', 'Unless you are vegan eggs are a good choice.'],
];
for (const [exclusion, text] of WITHHELD_TEXTS) {
  test(`withholds "${text}" from an athlete who excludes ${exclusion}`, () => {
    assert.match(relayText(text, [exclusion]), /^I’m not showing my answer/);
  });
}

const RELAYED_TEXTS = [
  ['dairy', 'A handful of almonds makes a good snack.'],
  ['dairy', 'Have a banana with peanut butter.'],
  ['dairy', 'Choose something dairy-free.'],
  ['dairy', 'Use oat milk.'],
  ['dairy', 'Spread cashew butter on it.'],
  ['dairy', 'Top it with coconut yogurt.'],
  ['dairy', 'Any plant-based milk will do.'],
  ['dairy', 'Choose a non-dairy yogurt.'],
  ['egg', 'Use vegan mayo.'],
  ['gluten', 'Have gluten-free bread.'],
  ['meat', 'Grill a veggie sausage.'],
  ['shellfish', 'Fry some oyster mushrooms.'],
  ['treeNut', 'Good nutrition needs no nutmeg.'],
  ['soy', 'You ran far, so eat brown rice.'],
  ['egg', 'Roast an eggplant.'],
  ['gluten', 'You are in good shape.'],
];
for (const [exclusion, text] of RELAYED_TEXTS) {
  test(`relays "${text}" to an athlete who excludes ${exclusion}`, () => {
    assert.equal(relayText(text, [exclusion]), `${text}\n\n${NOTICE}`);
  });
}
