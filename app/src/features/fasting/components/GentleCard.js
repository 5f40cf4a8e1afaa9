import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { IconTile } from '@/shared/components/IconTile';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useToday } from '@/storage';
import { FastButton } from './FastButton';

/** Takes the ring's place in gentle mode. */
export function GentleCard() {
  const { t } = useTranslation('fasting');
  const stillOpen = useToday((today) => today.fasting.openFast !== null);
  return (
    <Card glow="friendly">
      <Row gap="gap">
        <IconTile icon={HeartHandshake} color="friendly" />
        <Text variant="title">{t('gentle.title')}</Text>
      </Row>
      <Text color="secondary">{t('gentle.body')}</Text>
      {stillOpen && <Text variant="strong">{t('gentle.stillOpen')}</Text>}
      <FastButton small />
    </Card>
  );
}
