import { contentOf } from '../records/index.js';

/** An unweighed item is stored with a nominal weight, which is not something that she ate. */
function exportedItem(item) {
  const { grams: _grams, basis: _basis, ...withoutWeight } = item;
  return item.unweighed ? withoutWeight : item;
}

/** What she logged, without what ties it to this account's sync and imports. */
export function exportedRecord(record) {
  const { importId: _, ...content } = contentOf(record);
  return Array.isArray(content.items)
    ? { ...content, items: content.items.map(exportedItem) }
    : content;
}
