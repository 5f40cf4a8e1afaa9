import MoonStar from 'lucide-react-native/icons/moon-star';
import { useTranslation } from 'react-i18next';
import { openPeriodSheet } from '@/features/body';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { saveSettings, useToday } from '@/storage';
import { PLAN_KEYS } from '../wording';

// A plan can only follow a cycle that is tracked.
const setCycleAdjust = (cycleAdjust) =>
  saveSettings({ plan: { cycleAdjust }, ...(cycleAdjust && { profile: { cycleTracking: true } }) });

export function CycleCard() {
  const { t } = useTranslation('fasting');
  const { type, cycleAdjust } = useToday((today) => today.settingsPlan);
  const hasPeriod = useToday((today) => today.cycle.nextPeriod !== null);
  return (
    <Card>
      <SwitchRow
        title={t('cycle.toggle')}
        detail={t(`cycle.details.${PLAN_KEYS[type]}`)}
        value={cycleAdjust}
        onChange={setCycleAdjust}
        style={{ paddingVertical: 0 }}
      />
      {cycleAdjust && !hasPeriod && (
        <>
          <Notice icon={MoonStar} color="cycle" text={t('cycle.needsPeriod')} />
          <Button small kind="secondary" label={t('cycle.logPeriod')} onPress={openPeriodSheet} />
        </>
      )}
    </Card>
  );
}
