/** 1,422, or with `decimals` at most that many: 60.5. */
export const formatNumber = (value, decimals = 0) =>
  // Not Intl, whose first use alone is a twentieth of start-up.
  String(Number(value.toFixed(decimals))).replace(/\B(?=(\d{3})+(?!\d))/g, ',');
