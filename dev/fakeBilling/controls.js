// What the dev panel and the tests can do to the test store.

/** The first position of each is where it starts. */
export const STORE_SWITCHES = {
  purchase: ['succeeds', 'fails', 'cancelled', 'pending'],
  shop: ['open', 'empty', 'unreachable'],
  events: ['delivered', 'lost'],
};

export const STORE_EVENTS = {
  approve: 'Approve pending',
  renew: 'Renew',
  cancel: 'Cancel renewal',
  resume: 'Resume renewal',
  changePlan: 'Change plan',
  grace: 'Grace period',
  hold: 'On hold',
  pause: 'Pause',
  expire: 'Expire',
  refund: 'Refund',
  replay: 'Replay all, backwards',
};
