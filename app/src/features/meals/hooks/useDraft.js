import { useState } from 'react';
import { createStore, useStore } from 'zustand';

/**
 * `[draft, change]`. `change(edit)` applies `edit` to the latest draft at once, so an edit that is
 * refused throws where it was asked for.
 */
export function useDraft(first, onChange) {
  const [store] = useState(() => createStore(() => first()));
  function change(edit) {
    store.setState(edit, true);
    onChange?.(store.getState());
  }
  return [useStore(store), change];
}
