import MoonStar from 'lucide-react-native/icons/moon-star';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/shared/components/Notice';
import { useToday } from '@/storage';

function noticeKeyOf({ plan, dayOff, easedBy, fasting: { openFast, targetHours } }) {
  if (dayOff || easedBy === 'choice') return null;
  if (easedBy) return `${plan === '5:2' ? 'easedLowDay' : 'eased'}.${easedBy}`;
  return targetHours < openFast?.targetHours ? 'easedFast' : null;
}

/** Says so when her cycle has changed today's plan, or another day has shortened her fast. */
export function EasedNotice() {
  const { t } = useTranslation('fasting');
  const key = useToday(noticeKeyOf);
  return key && <Notice icon={MoonStar} color="cycle" text={t(`notices.${key}`)} />;
}
