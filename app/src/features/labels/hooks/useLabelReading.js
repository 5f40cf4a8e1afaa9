import { stampOf } from '@demilune/core/dates';
import { isProblem } from '@demilune/core/problems';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { usePhotoAnalysis, useUnsavedPhoto } from '@/features/camera';
import { askToUseAi } from '@/features/membership';
import { doneFeedback } from '@/services/haptics';
import { reportUnexpected, showProblem } from '@/shared/overlays';
import { log } from '@/storage';
import { judgedFields } from '../scans';

async function saveScan(read, photo, retaken) {
  const scan = await log.add('scans', {
    createdAt: stampOf(Date.now()),
    name: retaken?.name,
    ...photo,
    ...judgedFields(read),
  });
  if (retaken) await log.remove('scans', retaken).catch(showProblem);
  return scan;
}

/**
 * Takes a photo to a saved scan, which replaces `retaken` if there is one. `attempt` is
 * `{ photo }` while it is being read, and gains a `problem` if that fails.
 */
export function useLabelReading(retaken) {
  const navigation = useNavigation();
  const { analyse, cancel } = usePhotoAnalysis('analyzeLabel');
  const unsaved = useUnsavedPhoto();
  const [attempt, setAttempt] = useState(null);

  function typeInstead(photo) {
    if (!retaken) unsaved.handOver();
    navigation.replace('ListEditor', retaken ? { scan: retaken } : { photo });
  }

  async function readOnce(taken) {
    setAttempt({ photo: taken });
    const { photoKey, result, problem, cancelled } = await analyse(taken);
    if (cancelled) return null;
    const photo = { ...taken, photoKey };
    unsaved.hold(photo);
    if (problem) return { photo, problem };

    // Handed over first, so that leaving during the save cannot take the scan's photo away.
    unsaved.handOver();
    try {
      const scan = await saveScan(result, photo, retaken);
      doneFeedback();
      if (navigation.isFocused()) navigation.replace('Scan', { scan });
      return { photo };
    } catch (error) {
      reportUnexpected(error);
      unsaved.hold(photo);
      return { photo, problem: error };
    }
  }

  async function read(taken) {
    const outcome = await readOnce(taken);
    setAttempt(outcome);
    // Another phone may have spent her last use without this one knowing.
    if (!isProblem(outcome?.problem, 'freeLimit', 'fairUse')) return;
    const answer = await askToUseAi({ purpose: 'label' });
    if (answer === 'manual') typeInstead(outcome.photo);
    if (answer === 'granted') setAttempt(await readOnce(outcome.photo));
  }

  function retake() {
    unsaved.discard();
    setAttempt(null);
  }

  return { attempt, read, cancel, retake, typeInstead };
}
