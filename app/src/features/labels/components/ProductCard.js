import { clockOfStamp } from '@demilune/core/dates';
import { photoName, photosOf } from '@demilune/core/records';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { Row } from '@/shared/components/Stack';
import { Touchable } from '@/shared/components/Touchable';
import { formatDay } from '@/shared/copy';
import { openSheet } from '@/shared/overlays';
import { size, space, useTheme } from '@/shared/theme';
import { useToday } from '@/storage';
import { hasPhoto } from '../scans';
import { NameSheet } from './NameSheet';
import { Thumbnail } from './Thumbnail';

/** Which product a scan is of: its photos, the name that she gives it, and when it was saved. */
export function ProductCard({ scan }) {
  const { t } = useTranslation('labels');
  const navigation = useNavigation();
  const { colors } = useTheme();
  const today = useToday((day) => day.date);
  const { name, date, createdAt } = scan;
  return (
    <Card style={styles.card}>
      {hasPhoto(scan) && (
        <Row wrap gap="xs" style={styles.photos}>
          {photosOf(scan).map((photo, at) => (
            <Touchable
              key={photoName(photo)}
              label={at === 0 ? t('viewPhoto') : t('viewNthPhoto', { nth: at + 1 })}
              onPress={() => navigation.navigate('LabelPhoto', { photo })}
            >
              <Thumbnail scan={photo} size={size.touch} />
            </Touchable>
          ))}
        </Row>
      )}
      <ListRow
        label={name ? t('result.rename', { name }) : t('result.unnamed')}
        title={name ?? t('result.unnamed')}
        detail={t('result.saved', { day: formatDay(date, today), clock: clockOfStamp(createdAt) })}
        trailing={<Pencil size={18} color={colors.secondary} />}
        onPress={() => openSheet(NameSheet, { scan })}
        style={styles.name}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 2, paddingHorizontal: 14 },
  // Two abreast, which leaves a narrow phone room for the name.
  photos: { maxWidth: 2 * size.touch + space.xs, paddingVertical: space.sm },
  name: { flex: 1 },
});
