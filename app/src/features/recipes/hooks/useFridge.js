import { isProblem, Problem } from '@demilune/core/problems';
import { addChips, usableChips } from '@demilune/core/recipes/fridge';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { askToUseAi, callAi } from '@/features/membership';
import { newId } from '@/services/ids';
import { reportUnexpected } from '@/shared/overlays';
import { accountValue, useToday } from '@/storage';

const stored = accountValue('fridgeChips');

const askFirst = () => askToUseAi({ purpose: 'fridge' });

/** Her chips, what she is typing, and the way from both to a drafted recipe. */
export function useFridge() {
  const navigation = useNavigation();
  const chips = stored.use();
  const [entry, setEntry] = useState({ text: '', problem: null });
  const [failure, setFailure] = useState(null);
  const [creating, setCreating] = useState(false);
  // Kept until it is answered, so that trying again after a lost answer costs no second use.
  const [requestId, setRequestId] = useState(newId);

  function setChips(next) {
    setFailure(null);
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
    const usable = usableChips(all, exclusions);
    Keyboard.dismiss();
    if ((await askFirst()) !== 'granted') return;
    setCreating(true);
    const { recipe } = await callAi('fridgeRecipe', { chips: usable, exclusions, requestId });
    setRequestId(newId());
    navigation.navigate('FridgeDraft', { recipe, chips: usable });
  }

  async function create() {
    const read = await add();
    if (read.problem) return;
    try {
      await draftFrom(read.chips).finally(() => setCreating(false));
    } catch (error) {
      reportUnexpected(error);
      if (isProblem(error, 'freeLimit', 'fairUse')) await askFirst();
      // The usual words for an unreadable answer speak of a photo.
      else setFailure(isProblem(error, 'unreadable') ? new Problem('noRecipe') : error);
    }
  }

  const type = (text) => setEntry({ text, problem: null });
  return { chips, setChips, entry, type, add, create, creating, failure };
}
