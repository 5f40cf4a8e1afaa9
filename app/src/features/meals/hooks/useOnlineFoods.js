import { isProblem } from '@demilune/core/problems';
import { useEffect, useState } from 'react';
import { callFunction } from '@/services/functions';
import { useOnline } from '@/services/network';
import { reportUnexpected } from '@/shared/overlays';

const PAUSE_MS = 400;
const MIN_TEXT_LENGTH = 2;
// Foods found earlier stay while she types on, so that a sentence does not flicker between readings.
const MAX_FOODS_KEPT = 60;

/**
 * Foods from the server's larger table, and a function that asks about a text once she pauses.
 * `isSearching` is true until the answer comes. A failure leaves the phone's own answer standing.
 */
export function useOnlineFoods() {
  const isOnline = useOnline();
  const [foods, setFoods] = useState([]);
  const [text, setText] = useState('');
  const [answered, setAnswered] = useState('');
  const isSearching = isOnline && text.length >= MIN_TEXT_LENGTH && text !== answered;

  useEffect(() => {
    if (!isSearching) return undefined;
    let isWanted = true;
    async function ask() {
      try {
        const { foods: found } = await callFunction('lookupNutrition', { text });
        if (isWanted && found.length > 0)
          setFoods((kept) =>
            [...found, ...kept.filter(({ id }) => !found.some((food) => food.id === id))].slice(
              0,
              MAX_FOODS_KEPT,
            ),
          );
      } catch (problem) {
        if (!isProblem(problem)) reportUnexpected(problem);
      }
      if (isWanted) setAnswered(text);
    }
    const timer = setTimeout(ask, PAUSE_MS);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [isSearching, text]);

  return { foods, isSearching, searchOnline: setText };
}
