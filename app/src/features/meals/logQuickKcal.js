import { newId } from '../../services/ids';
import { openSheet } from '../../shared/overlays';
import { saveMeal } from './saveMeal';

export function logQuickKcal() {
  const id = newId();
  return openSheet(require('./components/KcalSheet').KcalSheet, {
    onSave: (item) => saveMeal({ id, items: [item] }),
  });
}
