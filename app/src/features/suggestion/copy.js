export const suggestionCopy = {
  title: 'Today’s suggestion',
  refresh: 'Refresh suggestion',
  refreshing: 'Writing your suggestion',
  kcal: '{{kcal, number}} kcal',
  withIron: '{{dishSize}}, good for iron',
  byAi: 'Worded by AI.',
  offline: 'Here’s another idea. The AI can word it once you’re online.',
  modelFailed: 'Here’s another idea. The AI had nothing to add this time.',
};
