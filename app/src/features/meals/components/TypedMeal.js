import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Text } from '@/shared/components/Text';
import { useShowsKcal } from '../hooks/useShowsKcal';
import { kcalOf } from '../wording';
import { ItemLines } from './ItemLines';

/** The foods read from her sentence, with its guesses and the words that were not understood. */
export function TypedMeal({ meal: { items, unread, mealType }, onAdd }) {
  const { t } = useTranslation('meals');
  const showsKcal = useShowsKcal();
  return (
    <Card glow="accent">
      <SectionTitle title={mealType ? t(`mealTypes.${mealType}`) : t('picker.understood')}>
        {showsKcal && (
          <Text variant="strong" style={{ flexShrink: 0 }}>
            {kcalOf(items)}
          </Text>
        )}
      </SectionTitle>
      <ItemLines items={items} />
      {unread.length > 0 && (
        <Notice
          color="caution"
          text={t('picker.unread', { phrases: unread.map((phrase) => `“${phrase}”`).join(', ') })}
        />
      )}
      <Button small label={t('picker.addAll', { count: items.length })} onPress={onAdd} />
    </Card>
  );
}
