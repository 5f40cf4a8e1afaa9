/** Among them: clock changes at midnight and of half an hour, odd offsets, and both far ends. */
export const ZONES = [
  'UTC',
  'Europe/Berlin',
  'America/New_York',
  'America/Havana',
  'America/Santiago',
  'Asia/Kathmandu',
  'Asia/Shanghai',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/** Runs synchronous `work` with Node's clock set to another time zone. */
export function inZone(zone, work) {
  const home = process.env.TZ ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
  process.env.TZ = zone;
  try {
    return work();
  } finally {
    process.env.TZ = home;
  }
}
