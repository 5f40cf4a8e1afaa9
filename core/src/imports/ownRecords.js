/** What only the records of our own export have: links to each other, photos and settings. */
import { min } from 'd3-array';
import { dateOf } from '../dates/index.js';
import { MAX_PHOTO_BYTES } from '../input/index.js';
import { changeOf, currentSettings, nextChangeOrder } from '../profile/index.js';
import { photoName, photosOf } from '../records/index.js';
import { readBytes } from './files.js';
import { idOfAttempt } from './ids.js';

const isLink = (field) => field.endsWith('Id') && field !== 'photoId';

/** Points a favourite at its recipe, and so on, where that comes in under a new id. */
export function withNewLinks(found) {
  const renamed = found.filter(({ attempt }) => attempt > 0);
  if (renamed.length === 0) return found;
  const newIds = new Map(renamed.map(({ firstId, fields }) => [firstId, fields.id]));
  const relink = (field, value) => (isLink(field) && newIds.get(value)) || value;
  return found.map((record) => ({
    ...record,
    fields: JSON.parse(JSON.stringify(record.fields, relink)),
  }));
}

/**
 * Leaves each record only those photos that are among `files`, and none of their keys, which were
 * another account's. Gives `{ found, photos }`, and adds any photo that it refuses to `skipped`.
 */
export function withPhotos(found, files, skipped) {
  const photos = new Map();
  function carry(photo, attempt) {
    const file = files.get(photoName(photo));
    if (file?.size > MAX_PHOTO_BYTES) skipped.push({ file: file.name, reason: 'photoTooLarge' });
    if (!(file?.size <= MAX_PHOTO_BYTES)) return [];
    const photoId = idOfAttempt(photoName(photo), attempt);
    photos.set(photoId, { photoId, read: () => readBytes(file) });
    return { photoId };
  }

  const carried = found.map((record) => {
    const had = photosOf(record.fields);
    if (had.length === 0) return record;
    const { photoId: _id, photoKey: _key, morePhotos: _more, ...fields } = record.fields;
    const [first, ...morePhotos] = had.flatMap((photo) => carry(photo, record.attempt));
    return {
      ...record,
      fields: { ...fields, ...first, ...(morePhotos.length > 0 && { morePhotos }) },
    };
  });
  return { found: carried, photos: [...photos.values()] };
}

/**
 * Imported changes give her past days the budgets that they had. This is the change, if one is
 * needed, that keeps them from reaching her days here through a setting that she has not touched.
 */
export function settingsKeeper(changes, imported, { id, now }) {
  const all = [...changes, ...imported];
  const { profile, plan } = currentSettings(changes);
  const fields = changeOf({ profile, plan }, currentSettings(all));
  if (Object.keys(fields).length === 0) return [];
  const joinedOn = min(changes, ({ importId, date }) => (importId ? undefined : date));
  return [{ id, date: joinedOn ?? dateOf(now), order: nextChangeOrder(all, now), ...fields }];
}
