import { QUIET_HOURS } from '@demilune/core/reminders';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Moon from 'lucide-react-native/icons/moon';
import Scale from 'lucide-react-native/icons/scale';
import Sun from 'lucide-react-native/icons/sun';
import Sunset from 'lucide-react-native/icons/sunset';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { Text } from '@/shared/components/Text';
import { WEEK_FROM_MONDAY } from '@/shared/components/WeekdayChips';
import { weekdayName } from '@/shared/copy';
import { openSheet } from '@/shared/overlays';
import { saveSettings, useToday } from '@/storage';
import { askForReminders } from '../permissions';
import { PermissionNotice } from './PermissionNotice';
import { WeighInTimeSheet } from './WeighInTimeSheet';

function ReminderSwitch({ name, ...look }) {
  const { t } = useTranslation('reminders');
  const isOn = useToday((today) => today.settingsPlan[name]);

  async function change(value) {
    await saveSettings({ plan: { [name]: value } });
    if (value) askForReminders();
  }

  return (
    <SwitchRow
      {...look}
      title={t(`switches.${name}.title`)}
      detail={t(`switches.${name}.detail`)}
      value={isOn}
      onChange={change}
    />
  );
}

function WeighInTimeRow() {
  const { t } = useTranslation('reminders');
  const plan = useToday((today) => today.settingsPlan);
  const days = WEEK_FROM_MONDAY.filter((day) => plan.weighInDays.includes(day));
  const isDaily = days.length === WEEK_FROM_MONDAY.length;
  return (
    <ListRow
      icon={Clock}
      title={t('weighIn.title')}
      detail={isDaily ? t('weighIn.daily') : days.map(weekdayName).join(', ')}
      value={plan.weighInClock}
      onPress={() => void openSheet(WeighInTimeSheet, { plan })}
    />
  );
}

export function ReminderSwitches() {
  const { t } = useTranslation('reminders');
  const gentle = useToday((today) => today.gentle);
  const weekly = useToday((today) => today.plan === '5:2');
  const weighsIn = useToday((today) => today.settingsPlan.remindWeighIn);
  return (
    <>
      <PermissionNotice />
      <SectionTitle title={t('sections.fasting')} />
      {(gentle || weekly) && <Notice text={t(gentle ? 'paused.gentle' : 'paused.weekly')} />}
      <ListCard>
        <ReminderSwitch name="remindWindowOpens" icon={Sun} color="friendly" />
        <ReminderSwitch name="remindClosingSoon" icon={Sunset} color="caution" />
        <ReminderSwitch name="remindWindowCloses" icon={Moon} color="accent" />
        <ReminderSwitch name="remindTargetReached" icon={Check} color="water" />
      </ListCard>
      <SectionTitle title={t('sections.logging')} />
      <ListCard>
        <ReminderSwitch name="remindLogMeal" icon={Utensils} color="calories" />
        <ReminderSwitch name="remindWater" icon={GlassWater} color="water" />
        {!gentle && <ReminderSwitch name="remindWeighIn" icon={Scale} color="accent" />}
        {!gentle && weighsIn && <WeighInTimeRow />}
      </ListCard>
      <Text variant="small" color="secondary">
        {`${t('quiet', QUIET_HOURS)} ${t('discreet')}`}
      </Text>
    </>
  );
}
