import { newId } from '@/services/ids';
import { openSheet } from '@/shared/overlays';
import { KcalSheet } from './components/KcalSheet';
import { saveMeal } from './saveMeal';

export function logQuickKcal() {
  const id = newId();
  return openSheet(KcalSheet, {
    onSave: (item) => saveMeal({ id, items: [item] }),
  });
}
