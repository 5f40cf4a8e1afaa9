// A photo has one owner at a time: a screen, a draft, a record, or the request that it was sent in.
import { reportUnexpected } from '@/shared/overlays';
import { discardPhoto } from '@/storage';
import {
  addRequest,
  closeAiRequest,
  mayHaveCostAUse,
  requestById,
  requests,
  updateRequest,
} from './requests';

const requestsWith = (photoId) => requests.get().filter(({ photo }) => photo?.photoId === photoId);

/** Passes a photo's ownership from its request to a draft or a record. */
export function markPhotoOwned({ photoId }) {
  for (const { id } of requestsWith(photoId))
    updateRequest(id, { ownsPhoto: false }).catch(reportUnexpected);
}

/** Discards a photo that has no owner, unless a request that she may have paid for needs it. */
export function releasePhoto({ photoId, photoKey }) {
  if (!photoId) return;
  const asked = requestsWith(photoId);
  const paid = asked.find(mayHaveCostAUse);
  if (paid) {
    updateRequest(paid.id, { ownsPhoto: true }).catch(reportUnexpected);
    return;
  }
  asked.forEach(closeAiRequest);
  discardPhoto({ photoId, photoKey: photoKey ?? asked[0]?.photo.photoKey }).catch(reportUnexpected);
}

/**
 * Turns a request down, with its photo if nothing else holds that. The result brings its answer
 * back, so that an Undo costs no second use.
 */
export function discardAiRequest(request) {
  const stored = requestById(request.id);
  closeAiRequest(request);
  if (request.ownsPhoto) releasePhoto(request.photo);
  return () => addRequest({ ...stored, ownsPhoto: false });
}
