export const ASSISTANT_DETAILS = {
  coach: {
    title: 'Coach',
    subtitle: 'Knows your plan and your logs',
    buttonLabel: 'Open coach',
    screenName: 'Coach',
    placeholder: 'Ask or swap an exercise',
    illustration: 'lift',
    greeting: 'What’s on your mind?',
    introduction:
      'Ask how to do a lift or why your week changed, or say “I only have dumbbells today”.',
  },
  nutrition: {
    title: 'Nutrition assistant',
    subtitle: 'Knows your menu and targets',
    buttonLabel: 'Open nutrition assistant',
    screenName: 'Assistant',
    placeholder: 'Ask or swap a food',
    illustration: 'meal',
    greeting: 'Fancy something else?',
    introduction:
      'Say “add avocado to lunch” or name a food to swap, and I’ll redo the grams to keep you on target.',
  },
};
