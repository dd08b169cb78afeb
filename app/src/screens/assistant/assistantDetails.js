export const ASSISTANT_DETAILS = {
  coach: {
    title: 'Coach',
    subtitle: 'Knows your plan and your logs',
    buttonLabel: 'Open coach',
    screenName: 'Coach',
    placeholder: 'Ask or change your plan',
    illustration: 'lift',
    greeting: 'What’s on your mind?',
    introduction:
      'Ask how to do a lift or why it’s stuck, or say “I only have 30 minutes” or “move my long run to Sunday”.',
  },
  nutrition: {
    title: 'Nutrition assistant',
    subtitle: 'Knows your menu and targets',
    buttonLabel: 'Open nutrition assistant',
    screenName: 'Assistant',
    placeholder: 'Log or swap a food',
    illustration: 'meal',
    greeting: 'Want something else?',
    introduction:
      'Tell me what you had, or name a food to add or swap, and I’ll redo the grams to keep you on target.',
  },
};
