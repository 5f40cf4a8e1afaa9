import murmurHash from 'imurmurhash';

export const hashOf = (text) => murmurHash(text).result().toString(36);

/** Made from content, so that two phones which import one file store the same records. */
export const contentId = ({ day, key }, occurrence = 1) =>
  `${day}-${hashOf(`${key}/${occurrence}`)}`;

/** A deletion is final, so a record that comes in again after an undo needs the next id along. */
export const idOfAttempt = (id, attempt) => (attempt === 0 ? id : `${id.slice(0, 60)}_${attempt}`);
