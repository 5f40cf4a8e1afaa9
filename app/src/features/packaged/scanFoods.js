// Joins an ingredient scan to the food of her own that was logged from it.
import { photosOf } from '@demilune/core/records';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { saveMeal } from '@/features/meals';
import { openSheet } from '@/shared/overlays';
import { log } from '@/storage';
import { LogFoodSheet } from './components/LogFoodSheet';

export const foodOfScan = (foods, scan) => foods.findLast(({ scanId }) => scanId === scan.id);

/** `logScan(scan)` offers a scan's food, or first gets its figures. `addFigures(scan)` does only that. */
export function useScanFood() {
  const navigation = useNavigation();

  function addFigures(scan) {
    const { id, date, name, verdict } = scan;
    navigation.push('Pack', { scan: { id, date, name, verdict, photos: photosOf(scan) } });
  }

  async function logScan(scan) {
    const food = foodOfScan(await log.read('ownFoods'), scan);
    const onLog = (item) => saveMeal({ items: [item] }, { namesFoods: true });
    if (food) openSheet(LogFoodSheet, { food, label: t('packaged:log'), onLog });
    else addFigures(scan);
  }
  return { logScan, addFigures };
}

/** Passes a changed scan's verdict on to its food. */
export async function updateFoodVerdict(scan) {
  const food = foodOfScan(await log.read('ownFoods'), scan);
  if (food) await log.update('ownFoods', food, { verdict: scan.verdict ?? undefined });
}

/** Gives a scan that she has not named the name of its food. */
export async function nameScanAfter(food, { id, date }) {
  const scan = (await log.read('scans', { from: date, to: date })).find((each) => each.id === id);
  if (scan && !scan.name) await log.update('scans', scan, { name: food.name });
}
