import { FREE_DAILY_USES, SUBSCRIBER_DAILY_USES } from '@demilune/core/allowance';
import Camera from 'lucide-react-native/icons/camera';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import ScanText from 'lucide-react-native/icons/scan-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/shared/components/Card';
import { IconTile } from '@/shared/components/IconTile';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { Emblem } from './Emblem';

const COLUMNS = [
  [
    { name: 'meal', icon: Camera, color: 'calories' },
    { name: 'fridge', icon: Refrigerator, color: 'water' },
  ],
  [
    { name: 'label', icon: ScanText, color: 'caution' },
    { name: 'suggestion', icon: Sparkles, color: 'accent' },
  ],
];

export function PerksCard() {
  const { t } = useTranslation('membership');
  return (
    <Card glow="accent">
      <Stack>
        <Row spread>
          <Text variant="display" role="heading" aria-level={2}>
            {t('paywall.headline', { limit: SUBSCRIBER_DAILY_USES })}
          </Text>
          <Stack>
            <Emblem size={88} />
          </Stack>
        </Row>
        <Text variant="small" color="secondary">
          {t('paywall.compared', { limit: FREE_DAILY_USES })}
        </Text>
      </Stack>
      <Row wrap>
        {COLUMNS.map((perks) => (
          <Stack key={perks[0].name} gap="sm" style={styles.column}>
            {perks.map(({ name, ...tile }) => (
              <Row key={name}>
                <IconTile size={30} {...tile} />
                <Text variant="smallStrong">{t(`paywall.perks.${name}`)}</Text>
              </Row>
            ))}
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

// Side by side, unless her text size needs the room.
const styles = StyleSheet.create({ column: { flexGrow: 1, maxWidth: '100%' } });
