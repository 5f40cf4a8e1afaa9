import { coveredScans } from './scans.js';

const FREE_DAILY_USES = 3;
export const SUBSCRIBER_DAILY_USES = 50;

export const dailyLimit = (subscriber) => (subscriber ? SUBSCRIBER_DAILY_USES : FREE_DAILY_USES);

/** What the phone is told of the server's tally. */
export const allowanceOf = (usage, subscriber) => ({
  subscriber,
  used: usage.count,
  limit: dailyLimit(subscriber),
  resetsAt: usage.resetsAt,
  freeSuggestionUsed: usage.freeSuggestionUsed,
  coveredScans: coveredScans(usage),
});
