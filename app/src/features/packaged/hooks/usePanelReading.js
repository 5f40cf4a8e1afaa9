import { isProblem } from '@demilune/core/problems';
import { photoName } from '@demilune/core/records';
import { useEffect, useEffectEvent, useState } from 'react';
import { askAi, discardAiRequest, releasePhoto, useAiRequests } from '@/features/ai';
import { doneFeedback } from '@/services/haptics';

/**
 * Reads the panel of one pack, whose photos share the use of `scanId`. It takes up an answer or the
 * `requestId` that she left. `accepted` is the request whose answer is in her form, and `request`
 * the latest one, which may be a retake that failed or is late.
 */
export function usePanelReading({ scanId, requestId, routeForAnswer }) {
  const subject = `panel/${scanId}`;
  const requests = useAiRequests(subject);
  const [accepted, setAccepted] = useState(() => requests.findLast(({ answer }) => answer));
  const [photo, setPhoto] = useState(
    (requests.find(({ id }) => id === requestId) ?? accepted)?.photo,
  );
  const request = photo && requests.find((each) => photoName(each.photo) === photoName(photo));

  // An answer that she has not used stays on Home, with its photo.
  const releasePhotos = useEffectEvent(() =>
    requests.filter(({ ownsPhoto }) => ownsPhoto).forEach((each) => releasePhoto(each.photo)),
  );
  useEffect(() => () => releasePhotos(), []);

  function ask(asked, ownsPhoto) {
    setPhoto(asked);
    return askAi({
      functionName: 'analyzePanel',
      purpose: 'panel',
      subject,
      input: { scanId },
      photo: asked,
      ownsPhoto,
      opens: routeForAnswer(),
    });
  }

  /** Looks on each of a scan's photos in turn. The outcome is 'notFound' if none has a panel. */
  async function readScanPhotos([first, ...others]) {
    if (!first) {
      setPhoto(undefined);
      return { outcome: 'notFound' };
    }
    const result = await ask(first, false);
    if (!isProblem(result.problem, 'noPanel')) return result;
    discardAiRequest(result);
    return readScanPhotos(others);
  }

  function accept(answered) {
    if (accepted && accepted.id !== answered.id) discardAiRequest(accepted);
    setAccepted(answered);
    doneFeedback();
  }

  return {
    accepted,
    request,
    retry: () => ask(request.photo, request.ownsPhoto),
    read: (taken) => ask(taken, true),
    readScanPhotos,
    accept,
    finish: () => requests.forEach(discardAiRequest),
  };
}
