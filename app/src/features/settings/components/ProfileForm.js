import { profileChange } from '@demilune/core/profile';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { ProblemNotice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { confirmDiscard, showToast } from '@/shared/overlays';
import { space } from '@/shared/theme';
import { saveSettings, useToday } from '@/storage';

const asTyped = (value) => (typeof value === 'number' ? String(value) : (value ?? ''));

/**
 * A page that edits the profile fields that `schema` gives. `children(form)` draws the form, which
 * holds her profile and any `moreValues`.
 */
export function ProfileForm({ title, schema, moreValues, children }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const [{ profile, gentle: wasGentle }] = useState(useToday.getState);
  const saved = useRef(false);

  async function onSave(fields) {
    const change = profileChange(profile, fields);
    // As at onboarding, her plan starts and stops following her cycle along with the tracking.
    const plan = 'cycleTracking' in change && { plan: { cycleAdjust: change.cycleTracking } };
    if (Object.keys(change).length > 0) await saveSettings({ profile: change, ...plan });
    const lifted = 'targetWeightKg' in change && !('targetWeightKg' in fields);
    if (useToday.getState().gentle) showToast(t(wasGentle ? 'saved' : 'turnedGentle'));
    else showToast(lifted ? t('targetLifted', { kg: change.targetWeightKg }) : t('saved'));
    saved.current = true;
    navigation.goBack();
  }

  const values = Object.fromEntries(
    Object.entries({ ...profile, ...moreValues }).map(([field, value]) => [field, asTyped(value)]),
  );
  const { form, save, problem, edited } = useSchemaForm({ schema, values, onSave });
  usePreventRemove(edited, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  const footer = (
    <>
      <ProblemNotice problem={problem} />
      <Button label={t('actions.save')} onPress={save} />
    </>
  );
  return (
    <Screen title={title} footer={footer} contentStyle={{ gap: space.md }}>
      {children(form)}
    </Screen>
  );
}
