import { isProblem } from '@demilune/core/problems';
import { callWithAllowance, refreshMembership } from '@/features/membership';
import { reportUnexpected } from '@/shared/overlays';
import { sendSettings, syncNow, uploadPhoto } from '@/storage';
import { fetchAnswers } from './fetchAnswers';
import { storeAnswer, updateRequest } from './requests';

async function call({ id, functionName, input, photo }) {
  // The server checks her consent, which she may have given a moment ago.
  await sendSettings();
  try {
    return await callWithAllowance(functionName, {
      ...input,
      photoKey: photo?.photoKey,
      requestId: id,
    });
  } catch (error) {
    // She withdrew on another phone, or the provider has changed. This phone finds out which.
    if (isProblem(error, 'noConsent')) await Promise.all([syncNow(), refreshMembership()]);
    throw error;
  }
}

/** Uploads a request's photo and gives its answer. Once `signal` has aborted, no call is begun. */
export async function sendRequest(request, signal) {
  const { id, sentAt: sentBefore } = request;
  const photo = request.photo && {
    ...request.photo,
    photoKey: request.photo.photoKey ?? (await uploadPhoto(request.photo.photoId)),
  };
  if (signal.aborted) return undefined;
  await updateRequest(id, { photo, sentAt: Date.now() });

  try {
    const answer = await call({ ...request, photo });
    // On a full phone she still gets her answer, and the server goes on keeping it.
    await storeAnswer(id, answer).catch(reportUnexpected);
    return answer;
  } catch (error) {
    // An error carries the allowance only when the server has finished with the request.
    const isSettled = Boolean(error.details?.allowance);
    if (isSettled || !isProblem(error, 'tooSlow', 'serverTrouble')) {
      await updateRequest(id, { sentAt: isSettled ? undefined : sentBefore });
      throw error;
    }
    // The server may have answered, and only its response been lost.
    const answers = await fetchAnswers([id]).catch(reportUnexpected);
    if (!answers?.[id]) throw error;
    return answers[id];
  }
}
