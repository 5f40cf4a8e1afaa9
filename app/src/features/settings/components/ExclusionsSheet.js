import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { ExclusionsField } from '@/shared/components/profileFields';
import { Sheet } from '@/shared/components/Sheet';
import { saveSettings } from '@/storage';

export function ExclusionsSheet({ stored, close }) {
  const { t } = useTranslation('settings');
  const [exclusions, setExclusions] = useState(stored);

  async function save() {
    await saveSettings({ profile: { exclusions } }, { profile: { exclusions: stored } });
    close();
  }

  return (
    <Sheet title={t('profileFields.exclusions')} edited={String(exclusions) !== String(stored)}>
      <ExclusionsField value={exclusions} onChange={setExclusions} />
      <Button label={t('actions.save')} onPress={save} />
    </Sheet>
  );
}
