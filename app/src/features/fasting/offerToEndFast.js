import { clockOfStamp, instantOf } from '@demilune/core/dates';
import { forgottenAt, lengthBetween } from '@demilune/core/fasting';
import { t } from 'i18next';
import { formatDuration } from '@/shared/copy';
import { confirm, showProblem } from '@/shared/overlays';
import { useToday } from '@/storage';
import { finishFast } from './actions';
import { openForgottenFast } from './timeSheets';

async function ask(fast, eatenAt, onKeepFasting) {
  const end = Math.min(instantOf(eatenAt), Date.now());
  const length = lengthBetween(instantOf(fast.start), end);
  if (length <= 0) return;
  if (end >= forgottenAt(fast)) return openForgottenFast();
  const agreed = await confirm({
    title: t('fasting:offer.title'),
    body: t('fasting:offer.body', {
      clock: clockOfStamp(eatenAt),
      duration: formatDuration(length),
    }),
    confirmLabel: t('fasting:end'),
    cancelLabel: t('fasting:offer.keep'),
  });
  if (agreed) await finishFast(end);
  else onKeepFasting?.();
}

/** Asks whether a meal eaten during the open fast ends it. An earlier meal asks nothing. */
export async function offerToEndFast(eatenAt, { onKeepFasting } = {}) {
  const fast = useToday.getState()?.fasting.openFast;
  // The meal is already saved, so a failure here must not look like the meal's.
  if (fast) await ask(fast, eatenAt, onKeepFasting).catch(showProblem);
}
