import { MINUTE } from '@demilune/core/dates';
import { wordPicks } from '@demilune/core/suggestion';
import { useNow } from '@/shared/hooks/useNow';
import { keptSuggestion, picksOn } from '../keptSuggestion';

/** The picks for this minute of `today`, their tips, and whether the AI chose either. */
export function useSuggestion(today) {
  const picks = picksOn(today.date, keptSuggestion.use());
  useNow(MINUTE);
  return { picks, tips: wordPicks(picks), byAi: 'line' in picks.meal || 'line' in picks.move };
}
