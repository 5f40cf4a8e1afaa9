export const SuggestionCard = () => null;
