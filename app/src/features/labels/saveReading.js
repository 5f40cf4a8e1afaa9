import { stampOf } from '@demilune/core/dates';
import { combineReadings } from '@demilune/core/labels';
import { MAX_PHOTOS, photosOf } from '@demilune/core/records';
import { t } from 'i18next';
import { updateFoodVerdict } from '@/features/packaged';
import { saveEdit, showToast, showUndo } from '@/shared/overlays';
import { log } from '@/storage';
import { packOutlines } from './outlines';
import { judgedFields } from './scans';

function fieldsOf(list, outlines, [first, ...more]) {
  return {
    ...judgedFields({ ...list, outlines: outlines.slice(-MAX_PHOTOS) }),
    photoId: first?.photoId,
    photoKey: first?.photoKey,
    morePhotos: more.length > 0 ? more.slice(1 - MAX_PHOTOS) : undefined,
  };
}

export const saveNewScan = (id, read, photo) =>
  log.add('scans', {
    id,
    createdAt: stampOf(Date.now()),
    ...fieldsOf(read, packOutlines(photo, read), [photo]),
  });

/** Stores a new reading of a scan. A food that was logged from it takes the new verdict. */
export async function updateReading(scan, fields) {
  const saved = await saveEdit('scans', scan, fields);
  await updateFoodVerdict(saved);
  return saved;
}

/** Changes a scan's reading, and says so with an Undo. */
export async function changeReading(scan, fields, message) {
  const saved = await updateReading(scan, fields);
  const before = fieldsOf(scan, scan.outlines ?? [], photosOf(scan));
  showUndo(message, () => updateReading(saved, before));
  return saved;
}

/** Adds what was `read` on another photo to a scan, which keeps whichever reading is better, or both. */
export async function addReading(opened, read, photo) {
  // A late answer may find the scan changed since the camera was opened.
  const ofThatDay = await log.read('scans', { from: opened.date, to: opened.date });
  const scan = ofThatDay.find(({ id }) => id === opened.id) ?? opened;
  const { from, ...list } = combineReadings(scan, read);
  const message = t(`labels:added.${from}`);
  if (from === 'first') {
    showToast(message);
    return scan;
  }

  const [first, ...more] = photosOf(scan);
  const photos = from === 'both' ? [first, ...more, photo] : [photo ?? first, ...more];
  const outlines = [...((from === 'both' && scan.outlines) || []), ...packOutlines(photo, read)];
  return changeReading(scan, fieldsOf(list, outlines, photos.filter(Boolean)), message);
}
