import { entryTime, MINUTE } from '@demilune/core/dates';
import { useState } from 'react';
import { useNow } from './useNow';

/** Core's `entryTime` for the sheet that calls it. */
export function useEntryTime() {
  const now = useNow(MINUTE);
  const [openedAt] = useState(now);
  return entryTime(openedAt, now);
}
