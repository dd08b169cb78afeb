// Model-labelled, in the format of coachPhrasings.js.

const nameFoods = (...names) => ({ foods: names.map((food) => ({ food })) });

export const NUTRITION_PHRASINGS = {
  swapFood: {
    'Swap chicken at lunch for tofu': { slot: 'lunch', food: 'chicken', replacement: 'tofu' },
    'Can I have salmon instead of beef?': { food: 'beef', replacement: 'salmon' },
    'replace the rice with 200 g of potatoes': { food: 'rice', replacement: 'potato', grams: 200 },
    'out of broccoli, use spinach': { food: 'broccoli', replacement: 'spinach' },
    'Tomorrow’s breakfast with soy milk rather than milk': {
      day: 'tomorrow',
      replacement: 'soy milk',
    },
    'Cambia el pollo por atún': { food: 'chicken', replacement: 'tuna' },
  },
  addFood: {
    'Add avocado to lunch': { slot: 'lunch', food: 'avocado' },
    'put 30g of cheddar in my dinner': { slot: 'dinner', food: 'cheddar', grams: 30 },
    'I’d like a banana with breakfast tomorrow': {
      day: 'tomorrow',
      slot: 'breakfast',
      food: 'banana',
    },
    'can you work some dark chocolate into the snack': { slot: 'snack', food: 'chocolate' },
    'I’m going to have two eggs with dinner too': { slot: 'dinner', food: 'egg' },
  },
  removeFood: {
    'Remove the broccoli from lunch': { slot: 'lunch', food: 'broccoli' },
    'no onions tonight please': { slot: 'dinner', food: 'onion' },
    'dinner without the cheese': { slot: 'dinner', food: 'cheese' },
    'leave out the olive oil': { food: 'olive oil' },
    'Take the honey out of Friday’s breakfast': { day: 'Friday', slot: 'breakfast', food: 'honey' },
  },
  chooseAnotherDish: {
    'Something else for dinner': { slot: 'dinner' },
    'not feeling that lunch, what else is there': { slot: 'lunch' },
    'Give me a different breakfast tomorrow': { day: 'tomorrow', slot: 'breakfast' },
    'bored of this snack': { slot: 'snack' },
    'new recipe for Thursday night': { day: 'Thursday', slot: 'dinner' },
  },
  logFoods: {
    'I had a latte and two eggs': { slot: 'unspecified', ...nameFoods('latte', 'egg') },
    'just ate a cheeseburger for lunch': { slot: 'lunch', ...nameFoods('cheeseburger') },
    'Breakfast was porridge and a banana': { slot: 'breakfast' },
    'log 200 g of greek yogurt': { foods: [{ food: 'yogurt', amount: '200' }] },
    'Forgot to log the two beers I drank yesterday': { day: 'yesterday', ...nameFoods('beer') },
    'ended up having pizza for dinner instead of the plan': {
      slot: 'dinner',
      ...nameFoods('pizza'),
    },
    'had 3 slices of toast at breakfast': {
      slot: 'breakfast',
      foods: [{ food: 'toast', amount: '3' }],
    },
    'snacked on an apple': nameFoods('apple'),
    'Ich habe eine Banane gegessen': nameFoods('banana'),
  },
  fitRestOfDay: {
    'Fit the rest of today': {},
    'I overate, shrink my other meals': {},
    'can you rebalance what’s left so I hit my calories': {},
    'Make the remaining portions bigger, I’m way under': {},
    'skipped lunch, redo the portions for the day': {},
    'get me back on target for today': {},
  },
  showRemaining: {
    'What’s left today?': {},
    'What is left tomorrow': { day: 'tomorrow' },
    'how much protein do I still need': {},
    'calories remaining?': {},
    'Am I over my target yet?': {},
  },
  explainDayTargets: {
    'Why are my calories different today?': {},
    'why so many carbs on Saturday': { day: 'Saturday' },
    'Tomorrow’s target looks low, how come?': { day: 'tomorrow' },
  },
  answer: {
    'Is creatine worth taking?': {},
    'how much water should I drink': {},
    'I had a question about caffeine': {},
    'Thanks!': {},
    'Are eggs bad for cholesterol?': {},
    'How long does cooked rice keep?': {},
  },
};
