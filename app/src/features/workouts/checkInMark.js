import { t } from 'i18next';

export const checkInMark = (logs, date) =>
  logs.some((each) => each.date === date)
    ? { look: 'filled', color: 'accent', spoken: t('workouts:checkedIn') }
    : undefined;
