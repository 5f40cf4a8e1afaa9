import { useTranslation } from 'react-i18next';
import { Segmented } from '@/shared/components/Segmented';

export function RangeSwitch({ ranges, ...choice }) {
  const { t } = useTranslation('progress');
  const options = ranges.map((value) => ({ value, label: t(`ranges.${value}`) }));
  return <Segmented label={t('ranges.label')} options={options} {...choice} />;
}
