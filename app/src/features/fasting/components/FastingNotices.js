import Clock from 'lucide-react-native/icons/clock';
import Leaf from 'lucide-react-native/icons/leaf';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { Notice, NoticeButton } from '@/shared/components/Notice';
import { formatShortDate } from '@/shared/copy';
import { saveSettings, useSyncStatus, useToday } from '@/storage';
import { openUnendedFast, openWhenSheAte } from '../timeSheets';

const noteworthy = ({ date, plan, easedBy, lowDay, madeNormal, fasting, unendedFast }) => ({
  date,
  unendedFast,
  plan,
  easedBy,
  lowDay,
  madeNormal,
  forgotten: fasting.isForgotten,
});

export function FastingNotices() {
  const { t } = useTranslation('fasting');
  const { date, plan, easedBy, lowDay, madeNormal, forgotten, unendedFast } = useToday(
    useShallow(noteworthy),
  );
  // The record that ended it may be among those still to come.
  const hasAllFasts = useSyncStatus(({ incomplete }) => !incomplete.includes('fasts'));
  const easing = plan === '5:2' ? 'easedLowDay' : 'eased';
  return (
    <>
      {forgotten && (
        <Notice icon={Clock} text={t('notices.forgotten')}>
          <NoticeButton label={t('notices.sayWhen')} onPress={openWhenSheAte} />
        </Notice>
      )}
      {unendedFast && hasAllFasts && !forgotten && (
        <Notice
          icon={Clock}
          text={t('notices.unended', { date: formatShortDate(unendedFast.date) })}
        >
          <NoticeButton label={t('notices.sayWhen')} onPress={() => openUnendedFast(unendedFast)} />
        </Notice>
      )}
      {easedBy && <Notice icon={MoonStar} color="cycle" text={t(`notices.${easing}.${easedBy}`)} />}
      {lowDay && (
        <Notice icon={Leaf} color="water" text={t('notices.lowDay')}>
          <NoticeButton
            label={t('notices.makeNormal')}
            onPress={() => saveSettings({ exception: { date, normalDay: true } })}
          />
        </Notice>
      )}
      {madeNormal && (
        <Notice icon={Sun} color="friendly" text={t('notices.madeNormal')}>
          <NoticeButton
            label={t('notices.backToLow')}
            onPress={() => saveSettings({ exception: { date, normalDay: false } })}
          />
        </Notice>
      )}
    </>
  );
}
