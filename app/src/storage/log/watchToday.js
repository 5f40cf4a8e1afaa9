import { dateOf, MINUTE } from '@demilune/core/dates';
import { describeDay } from '@demilune/core/day';
import { isOnboarded } from '@demilune/core/profile';
import { shallow } from 'zustand/vanilla/shallow';
import { affectsHome, peekHome, readHome } from './homeRecords.js';

// The parts that have not changed keep their identity, so that their selectors redraw nothing.
function withStructuralSharing(last, next) {
  if (!last) return next;
  const parts = Object.entries(next).map(([name, part]) => [
    name,
    JSON.stringify(part) === JSON.stringify(last[name]) ? last[name] : part,
  ]);
  const shared = Object.fromEntries(parts);
  return shallow(last, shared) ? last : shared;
}

/**
 * Reads what Home needs. From `refresh()` until `stop()`, `show` is given `describeDay` for now,
 * or null while she has no profile to work it out from.
 */
export async function watchToday({ log, now, show }) {
  let lists = await readHome(log, dateOf(now()));
  let today = null;
  let timer;
  let isStopped = false;

  const input = () => ({ ...lists, now: now() });

  function refreshAt(instant) {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(refresh, instant - now());
  }

  function refresh() {
    if (isStopped) return;
    const cached = peekHome(log, dateOf(now()));
    if (!cached) {
      readHome(log, dateOf(now())).then(refresh, () => refreshAt(now() + MINUTE));
      return;
    }
    lists = cached;
    today = withStructuralSharing(today, describeDay(input()));
    // A timer counts elapsed time, so it is kept short enough to notice a change of clock or zone.
    refreshAt(Math.min(today.changesAt, now() + MINUTE));
    show(isOnboarded(today.profile) ? today : null);
  }

  const unsubscribe = log.subscribe(({ collection }) => affectsHome(collection) && refresh());
  return {
    input,
    refresh,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
