import { slotsIn } from '../log/slots.js';

/**
 * What the catalogues say is missing, so it holds offline and over a restart:
 * - `incomplete`: the collections that the server has more of.
 * - `restoring`: the share of her history that is here, or null when that is all of it.
 * - `losses`: `{ collection, slots }` wherever damage took records that had not been sent.
 */
export function historyStatus(log) {
  const catalogues = log.collections().map((name) => ({ name, ...log.catalogueOf(name) }));
  const total = (field) => catalogues.reduce((sum, catalogue) => sum + catalogue[field], 0);
  const behind = catalogues.filter(({ cursor, serverCursor }) => cursor < serverCursor);
  return {
    incomplete: behind.map(({ name }) => name),
    restoring: behind.length > 0 ? total('cursor') / total('serverCursor') : null,
    losses: catalogues
      .map(({ name, lost }) => ({ collection: name, slots: [...slotsIn(lost)].reverse() }))
      .filter(({ slots }) => slots.length > 0),
  };
}
