import { Problem } from '@demilune/core/problems';
import { useCallback, useEffect, useRef, useState } from 'react';
import { callAi } from '@/features/membership';
import { reportUnexpected } from '@/shared/overlays';
import { discardPhoto, uploadPhoto } from '@/storage';

const PATIENCE_MS = 20_000;

function startAnalysis(functionName, { photoId, photoKey }, data) {
  let over = false;
  let end;
  const outcome = new Promise((resolve) => {
    const timer = setTimeout(() => end({ photoKey, problem: new Problem('tooSlow') }), PATIENCE_MS);
    end = (ending) => {
      over = true;
      clearTimeout(timer);
      resolve(ending);
    };
  });

  async function upload() {
    photoKey ??= await uploadPhoto(photoId);
  }
  const uploading = upload();

  uploading
    .then(async () => {
      // With the photo's id as the request's, trying again after a lost answer costs no second use.
      const request = { requestId: photoId, ...data, photoKey };
      if (!over) end({ photoKey, result: await callAi(functionName, request) });
    })
    .catch((problem) => {
      if (!over) reportUnexpected(problem);
      end({ photoKey, problem });
    });

  function cancel() {
    if (over) return;
    end({ cancelled: true });
    // An upload cannot be called back, so the server's copy is removed once it has landed.
    Promise.allSettled([uploading])
      .then(() => discardPhoto({ photoId, photoKey }))
      .catch(reportUnexpected);
  }

  return { outcome, cancel };
}

/**
 * `analyse(photo, data)` uploads a kept photo and has `functionName` read it, within 20 s in all.
 * It resolves with `{ photoKey, result }`, `{ photoKey, problem }` or `{ cancelled: true }`.
 * Cancelling, or leaving the screen, discards the photo; otherwise it is the caller's to keep.
 */
export function usePhotoAnalysis(functionName) {
  const [working, setWorking] = useState(false);
  const latest = useRef(null);
  const cancel = useCallback(() => latest.current?.cancel(), []);
  useEffect(() => cancel, [cancel]);

  async function analyse(photo, data) {
    latest.current = startAnalysis(functionName, photo, data);
    setWorking(true);
    const outcome = await latest.current.outcome;
    setWorking(false);
    return outcome;
  }

  return { analyse, cancel, working };
}
