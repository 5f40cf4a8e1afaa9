import { Input } from '@gluestack-ui/themed/build/components/Input';
import { useForm } from '@tanstack/react-form';
import { randomUUID } from 'expo-crypto';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Easing } from 'react-native-reanimated';
import { runWhenIdle } from '@/services/idle';
import { SheetFrame } from '../components/SheetFrame';

/** Loads what her first sheet needs before she taps. With inline requires, naming an import loads it. */
export const preloadSheets = () =>
  runWhenIdle([
    () => Easing,
    () => GestureHandlerRootView,
    () => SheetFrame,
    () => [useForm, Input, randomUUID],
  ]);
