import Check from 'lucide-react-native/icons/check';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { Text } from '@/shared/components/Text';
import { saveSettings, useToday } from '@/storage';
import { AccessNotice } from './AccessNotice';

const SWITCHES = {
  remindWindowOpens: { icon: Sun, color: 'friendly' },
  remindClosingSoon: { icon: Sunset, color: 'caution' },
  remindWindowCloses: { icon: Moon, color: 'accent' },
  remindTargetReached: { icon: Check, color: 'water' },
};

export function ReminderSwitches() {
  const { t } = useTranslation('reminders');
  const plan = useToday((today) => today.settingsPlan);
  const gentle = useToday((today) => today.gentle);
  const weekly = useToday((today) => today.plan === '5:2');
  return (
    <>
      {gentle || weekly ? (
        <Notice text={t(gentle ? 'resting.gentle' : 'resting.weekly')} />
      ) : (
        <AccessNotice />
      )}
      <ListCard>
        {Object.entries(SWITCHES).map(([name, look]) => (
          <SwitchRow
            key={name}
            {...look}
            title={t(`switches.${name}.title`)}
            detail={t(`switches.${name}.detail`)}
            value={plan[name]}
            onChange={(isOn) => saveSettings({ plan: { [name]: isOn } })}
          />
        ))}
      </ListCard>
      <Text variant="small" color="secondary">
        {t('discreet')}
      </Text>
    </>
  );
}
