import { entryTime, stampOf } from '@demilune/core/dates';
import { newId } from '@/services/ids';
import { openSheet } from '@/shared/overlays';
import { KcalSheet } from './components/KcalSheet';
import { saveMeal } from './saveMeal';

export function logQuickKcal() {
  const id = newId();
  const openedAt = Date.now();
  const eatenAt = () => stampOf(entryTime(openedAt, Date.now()));
  return openSheet(KcalSheet, {
    onSave: (item) => saveMeal({ id, eatenAt: eatenAt(), items: [item] }),
  });
}
