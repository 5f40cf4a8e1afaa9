const WEEKS_IN = { week: 1, month: 52 / 12 };

export const pricePerWeek = ({ plan, price }) => price / WEEKS_IN[plan];

/** The whole percent that `offer` saves on paying weekly. It is rounded down, never up. */
export function savingOf(offer, offers) {
  const weekly = offers.find(
    ({ plan, currency }) => plan === 'week' && currency === offer.currency,
  );
  if (!weekly?.price) return 0;
  const percent = 100 * (1 - pricePerWeek(offer) / weekly.price);
  // An exact 25 can come out of the division as 24.999….
  return Math.max(0, Math.floor(percent + 1e-9));
}
