import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { askToUseAi } from '@/features/membership';
import { showProblem } from '@/shared/overlays';

/**
 * Settles consent and her allowance as the camera opens, so that she never frames a photo that
 * cannot be read. `passed` is null until then. `pass()` checks again, and resolves with whether she
 * may go on.
 */
export function useAiGate({ purpose, onManual }) {
  const navigation = useNavigation();
  const [passed, setPassed] = useState(null);

  async function pass() {
    const answer = await askToUseAi({ purpose });
    if (answer === 'manual') onManual();
    if (answer === 'declined' && navigation.canGoBack()) navigation.goBack();
    return answer === 'granted';
  }

  const passOnOpening = useEffectEvent(pass);
  useEffect(() => {
    passOnOpening().then(setPassed, (problem) => {
      showProblem(problem);
      setPassed(false);
    });
  }, []);

  return {
    passed,
    async pass() {
      const granted = await pass();
      setPassed(granted);
      return granted;
    },
  };
}
