export const suggestionCopy = {
  title: 'Today’s suggestion',
  refresh: 'Refresh suggestion',
  refreshing: 'Choosing your suggestion',
  kcal: '{{kcal, number}} kcal',
  withIron: '{{dishSize}}, good for iron',
  byAi: 'Picked by AI from your week.',
  offline: 'Here’s another idea. The AI can choose for you once you’re online.',
  modelFailed: 'Here’s another idea. The AI had nothing to add this time.',
};
