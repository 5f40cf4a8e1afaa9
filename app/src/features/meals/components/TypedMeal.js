import { isDoubtful } from '@demilune/core/meals';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/shared/components/Badge';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useShowsKcal } from '../hooks/useShowsKcal';
import { dotted, kcalOf, weightOf } from '../wording';

/** The foods read from her sentence, with its guesses and the words that were not understood. */
export function TypedMeal({ meal: { items, unread }, onAdd }) {
  const { t } = useTranslation('meals');
  const showsKcal = useShowsKcal();
  return (
    <Card glow="accent">
      <SectionTitle title={t('picker.understood')}>
        {showsKcal && (
          <Text variant="strong" style={{ flexShrink: 0 }}>
            {kcalOf(items)}
          </Text>
        )}
      </SectionTitle>
      {items.map((item, at) => (
        <Row key={at} spread wrap accessible>
          <Row wrap style={{ flexShrink: 1 }}>
            <Text variant="strong">{item.name}</Text>
            {isDoubtful(item) && <Badge label={t('picker.guess')} color="caution" />}
          </Row>
          <Text variant="small" color="secondary">
            {dotted(weightOf([item]), showsKcal && kcalOf([item]))}
          </Text>
        </Row>
      ))}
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
