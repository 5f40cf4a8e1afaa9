import Droplet from 'lucide-react-native/icons/droplet';
import Gauge from 'lucide-react-native/icons/gauge';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconTile } from '@/shared/components/IconTile';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { space } from '@/shared/theme';
import { openMeasurementSheet, openPeriodSheet, openWaterSheet, openWeightSheet } from '../sheets';

const SHORTCUTS = [
  { name: 'weight', icon: Gauge, color: 'friendly', open: openWeightSheet },
  { name: 'water', icon: GlassWater, color: 'water', open: openWaterSheet },
  { name: 'measurement', icon: Ruler, color: 'accent', open: openMeasurementSheet },
  { name: 'period', icon: Droplet, color: 'cycle', open: openPeriodSheet },
];

/** Each button closes the sheet that it is in, and opens its own. */
export function BodyShortcuts({ close }) {
  const { t } = useTranslation('body');
  const swapFor = (open) => {
    close();
    open();
  };
  return (
    <Row gap="none" align="flex-start">
      {SHORTCUTS.map(({ name, icon, color, open }) => (
        <Touchable key={name} onPress={() => swapFor(open)} style={styles.shortcut}>
          <IconTile icon={icon} color={color} size={52} />
          <Text variant="small" color="secondary" maxFontSizeMultiplier={1.3}>
            {t(`shortcuts.${name}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1, minWidth: '22%', alignItems: 'center', gap: space.xs },
});
