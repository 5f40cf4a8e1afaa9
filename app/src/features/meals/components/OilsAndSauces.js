import { oilsAndSauces } from '@demilune/core/meals/entry';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/shared/components/Chip';
import { ChipStrip } from '@/shared/components/ChipStrip';

export function OilsAndSauces({ onAdd }) {
  const { t } = useTranslation('meals');
  const [spoonfuls] = useState(oilsAndSauces);
  return (
    <ChipStrip>
      {spoonfuls.map((item) => (
        <Chip
          repeatable
          key={item.foodId}
          icon={Plus}
          label={item.name}
          aria-label={t('review.addSpoonful', { name: item.name })}
          onPress={() => onAdd(item)}
        />
      ))}
    </ChipStrip>
  );
}
