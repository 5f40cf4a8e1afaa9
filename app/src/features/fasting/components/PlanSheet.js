import { FAST_HOURS } from '@demilune/core/fasting';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { showToast } from '@/shared/overlays';
import { saveSettings, useToday } from '@/storage';
import { OpeningField } from './OpeningField';
import { PlanPicker } from './PlanPicker';

export function PlanSheet({ close }) {
  const { t } = useTranslation('fasting');
  const [{ settingsPlan, fasting }] = useState(useToday.getState);
  const [plan, setPlan] = useState(settingsPlan);
  // Only what she changed is stored, so that another phone's change to a different field stands.
  const changed = Object.entries(plan).filter(
    ([name, value]) => !shallow(value, settingsPlan[name]),
  );

  async function save() {
    if (changed.length > 0) {
      await saveSettings({ plan: Object.fromEntries(changed) });
      showToast(t('plan.saved'));
    }
    close();
  }

  return (
    <Sheet title={t('plan.title')} edited={changed.length > 0}>
      <PlanPicker value={plan} onChange={setPlan} />
      {plan.type in FAST_HOURS && (
        <WeekendWindow
          plan={plan}
          onChange={(weekendWindowStart) => setPlan({ ...plan, weekendWindowStart })}
        />
      )}
      {fasting.openFast && plan.type !== settingsPlan.type && (
        <Notice text={t('plan.keepsTarget', { hours: fasting.targetHours })} />
      )}
      <Button label={t('plan.save')} onPress={save} />
    </Sheet>
  );
}

function WeekendWindow({ plan: { type, eatWindowStart, weekendWindowStart }, onChange }) {
  const { t } = useTranslation('fasting');
  return (
    <>
      <SwitchRow
        title={t('plan.weekend')}
        detail={t('plan.weekendDetail')}
        value={weekendWindowStart !== null}
        onChange={(isOn) => onChange(isOn ? eatWindowStart : null)}
        style={{ paddingVertical: 0 }}
      />
      {weekendWindowStart !== null && (
        <OpeningField
          label={t('plan.weekendOpensAt')}
          type={type}
          value={weekendWindowStart}
          onChange={onChange}
        />
      )}
    </>
  );
}
