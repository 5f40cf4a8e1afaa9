import { useCallback, useEffect, useState } from 'react';
import { onForeground } from '@/services/appState';
import { notifications } from '@/services/notifications';
import { askForAccess } from '../scheduling';

/** `[access, ask]`, read again when she comes back from the phone's settings. */
export function useAccess() {
  const [access, setAccess] = useState(null);
  const read = useCallback(() => notifications.access().then(setAccess), []);
  useEffect(() => {
    read();
    return onForeground(read);
  }, [read]);
  return [access, () => askForAccess().then(read)];
}
