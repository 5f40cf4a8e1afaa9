/** An allowance is what she is shown: `{ subscriber, used, limit, resetsAt, freeSuggestionUsed }`. */

export const FREE_DAILY_USES = 3;
export const SUBSCRIBER_DAILY_USES = 50;

export const dailyLimit = (subscriber) => (subscriber ? SUBSCRIBER_DAILY_USES : FREE_DAILY_USES);

export const allowanceOf = ({ count, resetsAt, freeSuggestionUsed }, subscriber) => ({
  subscriber,
  used: count,
  limit: dailyLimit(subscriber),
  resetsAt,
  freeSuggestionUsed,
});
