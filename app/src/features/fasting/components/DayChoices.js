import { dayChoices } from '@demilune/core/fasting';
import Feather from 'lucide-react-native/icons/feather';
import Sun from 'lucide-react-native/icons/sun';
import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/shared/components/ListRow';
import { Stack } from '@/shared/components/Stack';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { formatDay } from '@/shared/copy';
import { openSheet } from '@/shared/overlays';
import { todayInput, useToday } from '@/storage';
import { switchDayChoice } from '../dayActions';
import { describePlannedDay } from '../wording';
import { OpeningSheet } from './OpeningSheet';

const LOOKS = {
  eatingLate: { icon: Sunset, color: 'accent' },
  goEasier: { icon: Feather, color: 'cycle' },
  dayOff: { icon: Sun, color: 'friendly' },
  normalDay: { icon: Sun, color: 'friendly' },
};

/** One of `useComingDays`, and a switch for each way in which she can change it. */
export function DayChoices({ day, onChoose }) {
  const { t } = useTranslation('fasting');
  const today = useToday(({ date }) => date);

  function toggle(index) {
    onChoose?.();
    // How late "late" is depends on the time of her tap.
    return switchDayChoice(day.date, dayChoices(day, todayInput().now)[index]);
  }

  function pickOpening() {
    onChoose?.();
    openSheet(OpeningSheet, { day });
  }

  return (
    <Stack>
      <ListRow
        title={formatDay(day.date, today)}
        detail={describePlannedDay(day)}
        onPress={day.window ? pickOpening : undefined}
      />
      {dayChoices(day).map(({ name, isOn }, index) => (
        <SwitchRow
          key={name}
          title={t(`day.${name}.label`)}
          detail={t(`day.${name}.detail`)}
          value={isOn}
          onChange={() => toggle(index)}
          {...LOOKS[name]}
        />
      ))}
    </Stack>
  );
}
