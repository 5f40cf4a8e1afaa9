/**
 * The fields of `widgetStateOf` that a snapshot gives for an instant. Once the snapshot has run out
 * the state is 'unknown', with nulls, so that a widget shows no time that has passed.
 * It refers to nothing outside itself, since a widget may run it apart from the app.
 */
export function stateAt(snapshot, instant) {
  const begun = snapshot.upcoming.filter((entry) => entry.at <= instant);
  const { state, startedAt, endsAt, plan, window, isForgotten } = begun.pop() ?? snapshot;
  return endsAt !== null && endsAt <= instant
    ? { state: 'unknown', startedAt: null, endsAt: null, plan: null }
    : { state, startedAt, endsAt, plan, window, isForgotten };
}
