import { log } from '@/storage';
import { showUndo } from './toasts';

/** Deletes a record, and says so with an Undo that brings it back. */
export async function removeWithUndo(collection, record, message) {
  await log.remove(collection, record);
  showUndo(message, () => log.restore(collection, record));
}
