import { useTranslation } from 'react-i18next';
import { OptionCards } from '@/shared/components/OptionCards';
import { Sheet } from '@/shared/components/Sheet';
import { deviceValue } from '@/storage';

const appearance = deviceValue('appearance');

export function AppearanceSheet() {
  const { t } = useTranslation('settings');
  const options = ['system', 'light', 'dark'].map((value) => ({
    value,
    label: t(`appearance.${value}`),
  }));
  return (
    <Sheet title={t('appearance.title')}>
      <OptionCards
        label={t('appearance.title')}
        options={options}
        value={appearance.use()}
        onChange={appearance.set}
      />
    </Sheet>
  );
}
