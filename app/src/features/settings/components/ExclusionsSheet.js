import { EXCLUSIONS } from '@demilune/core/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Chip } from '@/shared/components/Chip';
import { Sheet } from '@/shared/components/Sheet';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { saveSettings } from '@/storage';

export function ExclusionsSheet({ stored, close }) {
  const { t } = useTranslation('settings');
  const [exclusions, setExclusions] = useState(stored);
  const toggle = (food) =>
    setExclusions(EXCLUSIONS.filter((each) => exclusions.includes(each) !== (each === food)));

  async function save() {
    await saveSettings({ profile: { exclusions } });
    close();
  }

  return (
    <Sheet title={t('exclusions.title')} edited={String(exclusions) !== String(stored)}>
      <Text color="secondary">{t('exclusions.body')}</Text>
      <Row wrap>
        {EXCLUSIONS.map((food) => (
          <Chip
            key={food}
            label={t(`exclusions.foods.${food}`)}
            selected={exclusions.includes(food)}
            onPress={() => toggle(food)}
          />
        ))}
      </Row>
      <Button label={t('actions.save')} onPress={save} />
    </Sheet>
  );
}
