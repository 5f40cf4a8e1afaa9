import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';
import { BodyShortcuts } from '@/features/body';
import { MealShortcuts } from '@/features/meals';
import { AllowanceLine } from '@/features/membership';
import { ActivityShortcuts } from '@/features/workouts';
import { Card } from '@/shared/components/Card';
import { IconTile } from '@/shared/components/IconTile';
import { Sheet } from '@/shared/components/Sheet';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { themedStyles } from '@/shared/theme';

export function QuickAddSheet({ close }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const open = (route) => {
    close();
    navigation.navigate(route);
  };
  return (
    <Sheet title={t('quickAdd.title')} caption={<AllowanceLine align="left" />}>
      <Row gap="gap" align="stretch">
        <CameraTile
          icon={Camera}
          color="calories"
          label={t('quickAdd.mealCamera')}
          onPress={() => open('MealCamera')}
        />
        <CameraTile
          icon={ScanText}
          color="caution"
          label={t('quickAdd.labelScan')}
          onPress={() => open('LabelCamera')}
        />
      </Row>
      <MealShortcuts close={close} />
      <BodyShortcuts close={close} />
      <ActivityShortcuts close={close} />
    </Sheet>
  );
}

function CameraTile({ icon, color, label, onPress }) {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} color={color} />
      <Text variant="strong" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({ tile: { flex: 1, backgroundColor: colors.raised } }));
