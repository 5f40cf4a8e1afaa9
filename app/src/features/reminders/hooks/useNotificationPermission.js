import { useCallback, useEffect, useState } from 'react';
import { onForeground } from '@/services/appState';
import { notifications } from '@/services/notifications';
import { deviceValue } from '@/storage';
import { requestNotificationPermission } from '../permissions';

/** `[access, ask]`, read again once she has been asked or comes back from the phone's settings. */
export function useNotificationPermission() {
  const [access, setAccess] = useState(null);
  const wasAsked = deviceValue('askedForNotifications').use();
  const read = useCallback(() => notifications.access().then(setAccess), []);
  useEffect(() => {
    read();
    return onForeground(read);
  }, [read, wasAsked]);
  return [access, () => requestNotificationPermission().then(read)];
}
