import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { askToUseAi } from '@/features/ai';
import { reportUnexpected } from '@/shared/overlays';

// Offline, the checks wait: she can take her photo, and is then told why it is not read.
function grantOnFailure(problem) {
  reportUnexpected(problem);
  return 'granted';
}

/**
 * Settles consent and her allowance as the camera opens, so that she never frames a photo that
 * cannot be read. `passed` is null until then. `pass()` checks again, and resolves with whether she
 * may go on. It is `skipped` where the camera has a free use too.
 */
export function useAiGate({ purpose, scanId, skipped, onManual }) {
  const navigation = useNavigation();
  const [passed, setPassed] = useState(null);

  async function pass() {
    const answer = skipped
      ? 'granted'
      : await askToUseAi({ purpose, scanId }).catch(grantOnFailure);
    if (answer === 'manual') onManual();
    if (answer === 'declined' && navigation.canGoBack()) navigation.goBack();
    return answer === 'granted';
  }

  const checkOnOpen = useEffectEvent(pass);
  useEffect(() => {
    checkOnOpen().then(setPassed);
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
