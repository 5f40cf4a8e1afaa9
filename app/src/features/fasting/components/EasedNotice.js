import MoonStar from 'lucide-react-native/icons/moon-star';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/shared/components/Notice';
import { useToday } from '@/storage';

/** Says so when her cycle has changed today's plan. */
export function EasedNotice() {
  const { t } = useTranslation('fasting');
  const easedBy = useToday((today) => !today.dayOff && today.easedBy);
  const easing = useToday(({ plan }) => (plan === '5:2' ? 'easedLowDay' : 'eased'));
  if (!easedBy || easedBy === 'choice') return null;
  return <Notice icon={MoonStar} color="cycle" text={t(`notices.${easing}.${easedBy}`)} />;
}
