import { use } from 'react';
import { confirmDiscard } from '../overlays';
import { FrameContext, SheetContext } from '../overlays/sheets';

/** What a component shown by `openSheet` draws. While `edited`, dismissing it asks her first. */
export function Sheet({ edited, ...props }) {
  const drawFrame = use(FrameContext);
  const { close } = use(SheetContext);
  async function dismiss() {
    if (!edited || (await confirmDiscard())) close();
  }
  return drawFrame({ pinned: edited, onDismiss: dismiss, ...props });
}
