import { use } from 'react';
import { confirmDiscard } from '../overlays';
import { SheetContext } from '../overlays/sheets';
import { SheetFrame } from './SheetFrame';

/** What a component shown by `openSheet` draws. While `edited`, dismissing it asks her first. */
export function Sheet({ edited, ...props }) {
  const { close } = use(SheetContext);
  async function dismiss() {
    if (!edited || (await confirmDiscard())) close();
  }
  return <SheetFrame blocksSwipe={edited} onDismiss={dismiss} {...props} />;
}
