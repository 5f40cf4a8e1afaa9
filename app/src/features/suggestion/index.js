export { SuggestionCard } from './components/SuggestionCard';
export { suggestionCopy } from './copy';
