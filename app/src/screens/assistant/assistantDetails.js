export const ASSISTANT_DETAILS = {
  coach: {
    title: 'Coach',
    subtitle: 'Knows your plan and your logs',
    buttonLabel: 'Open coach',
    screenName: 'Coach',
    placeholder: 'Ask your coach',
    greeting: 'What’s on your mind?',
    introduction: 'Pick one, or say it your way: “move my long run to Sunday”.',
  },
  nutrition: {
    title: 'Nutrition assistant',
    subtitle: 'Knows your menu and targets',
    buttonLabel: 'Open nutrition assistant',
    screenName: 'Assistant',
    placeholder: 'Log or swap food',
    greeting: 'Want something else?',
    introduction: 'Pick one, or say it your way: “I had two eggs” or “swap rice for potatoes”.',
  },
};
