import { Input } from '@gluestack-ui/themed/build/components/Input';
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useForm } from '@tanstack/react-form';
import { randomUUID } from 'expo-crypto';
import { startTransition, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Easing } from 'react-native-reanimated';
import { runWhenIdle } from '@/services/idle';
import { useSheets } from './sheets';

// With inline requires, naming an import loads it.
const LIBRARIES = [
  () => Easing,
  () => GestureHandlerRootView,
  () => BottomSheetScrollView,
  () => [useForm, Input, randomUUID],
];

/**
 * Mounting its frame is most of the work of opening a sheet, so that is done before she taps.
 * Gives the next sheet's id, once none is open and there has been an idle moment.
 */
export function useSpareFrame() {
  const wantedId = useSheets(({ sheets, nextId }) => (sheets.length === 0 ? nextId : null));
  const [readyId, setReadyId] = useState(null);

  useEffect(() => {
    if (!wantedId) return undefined;
    return runWhenIdle([...LIBRARIES, () => startTransition(() => setReadyId(wantedId))]);
  }, [wantedId]);

  return readyId === wantedId ? readyId : null;
}
