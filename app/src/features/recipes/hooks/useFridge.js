import { addChips, usableChips } from '@demilune/core/recipes/fridge';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { askAi, closeAiRequest, useAiRequests } from '@/features/ai';
import { reportUnexpected } from '@/shared/overlays';
import { accountValue, useToday } from '@/storage';

const stored = accountValue('fridgeChips');

/** Her chips, what she is typing, and the AI `requests` that were made from them. */
export function useFridge() {
  const navigation = useNavigation();
  const chips = stored.use();
  const requests = useAiRequests('fridge');
  const [entry, setEntry] = useState({ text: '', problem: null });
  const [chipProblem, setChipProblem] = useState(null);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  function setChips(next) {
    setChipProblem(null);
    requests.filter(({ status }) => status === 'failed').forEach(closeAiRequest);
    return stored.set(next);
  }

  async function add(text = entry.text) {
    const read = addChips(stored.get(), text);
    setEntry({ text: read.rest, problem: read.problem });
    await setChips(read.chips);
    return read;
  }

  async function draftFrom(all) {
    const { exclusions } = useToday.getState().profile;
    const input = { chips: usableChips(all, exclusions), exclusions };
    Keyboard.dismiss();
    const { id, outcome } = await askAi({
      functionName: 'fridgeRecipe',
      purpose: 'fridge',
      subject: 'fridge',
      input,
      opens: { screen: 'FridgeDraft' },
    });
    // If she has moved on meanwhile, the recipe waits for her here and on Home.
    if (outcome === 'answered' && isMounted.current && navigation.isFocused())
      navigation.navigate('FridgeDraft', { requestId: id });
  }

  async function create() {
    const read = await add();
    if (read.problem) return;
    await draftFrom(read.chips).catch((error) => {
      reportUnexpected(error);
      setChipProblem(error);
    });
  }

  const type = (text) => setEntry({ text, problem: null });
  return { chips, setChips, entry, type, add, create, requests, chipProblem };
}
