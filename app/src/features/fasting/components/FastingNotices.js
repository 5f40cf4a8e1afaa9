import Clock from 'lucide-react-native/icons/clock';
import Leaf from 'lucide-react-native/icons/leaf';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { Notice, NoticeButton } from '@/shared/components/Notice';
import { saveSettings, useToday } from '@/storage';
import { openWhenSheAte } from '../timeSheets';

const noteworthy = ({ plan, easedBy, lowDay, madeNormal, fasting }) => ({
  plan,
  easedBy,
  lowDay,
  madeNormal,
  forgotten: fasting.askWhenSheAte,
});

export function FastingNotices() {
  const { t } = useTranslation('fasting');
  const { plan, easedBy, lowDay, madeNormal, forgotten } = useToday(useShallow(noteworthy));
  const easing = plan === '5:2' ? 'easedLowDay' : 'eased';
  return (
    <>
      {forgotten && (
        <Notice icon={Clock} text={t('notices.forgotten')}>
          <NoticeButton label={t('notices.sayWhen')} onPress={openWhenSheAte} />
        </Notice>
      )}
      {easedBy && <Notice icon={MoonStar} color="cycle" text={t(`notices.${easing}.${easedBy}`)} />}
      {lowDay && (
        <Notice icon={Leaf} color="water" text={t('notices.lowDay')}>
          <NoticeButton
            label={t('notices.makeNormal')}
            onPress={() => saveSettings({ normalDay: true })}
          />
        </Notice>
      )}
      {madeNormal && (
        <Notice icon={Sun} color="friendly" text={t('notices.madeNormal')}>
          <NoticeButton
            label={t('notices.backToLow')}
            onPress={() => saveSettings({ normalDay: false })}
          />
        </Notice>
      )}
    </>
  );
}
