/** A phone's notifications, in memory. `grantsPermission` is her answer if she is asked. */
export const centre = {};

export const resetCentre = (state) =>
  Object.assign(centre, {
    permission: { granted: false, canAskAgain: true },
    grantsPermission: true,
    timesAsked: 0,
    timesScheduled: 0,
    scheduled: new Map(),
    presented: [],
    lastTap: null,
    tapListeners: new Set(),
    ...state,
  });

export function tapNotification(kind) {
  centre.lastTap = { notification: { request: { content: { data: { kind } } } } };
  for (const listener of centre.tapListeners) listener(centre.lastTap);
}

resetCentre();
