import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { space, themedStyles, useTheme } from '@/shared/theme';
import { deleteScan } from '../deleteScan';
import { VERDICT_LOOKS } from '../looks';
import { findingsIn, isWhole, titleOf, upToDate, verdictOf } from '../scans';
import { Thumbnail } from './Thumbnail';

/** A scan in History. Given `picked`, true or false, it is a choice and cannot be deleted. */
export function ScanRow({ scan, picked, onPress }) {
  const { t } = useTranslation('labels');
  const styles = useStyles();
  const { colors } = useTheme();
  const picking = picked !== undefined;
  const Tick = picked ? CircleCheck : Circle;
  const name = titleOf(scan);
  const judged = upToDate(scan);
  const verdict = verdictOf(judged);
  const counts = [
    t('history.sugars', { count: findingsIn(judged, 'hidden_sugar').length }),
    t('history.additives', { count: findingsIn(judged, 'additive').length }),
  ];

  return (
    <Card style={[styles.card, picked && styles.picked]}>
      <Touchable
        role={picking ? 'checkbox' : 'button'}
        aria-checked={picked}
        onPress={onPress}
        style={[styles.scan, picking && styles.choice]}
      >
        <Thumbnail scan={judged} size={56} />
        <Stack fill>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="smallStrong" color={VERDICT_LOOKS[verdict].color}>
            {t(`verdicts.${verdict}`)}
          </Text>
          <Text variant="small" color="secondary">
            {isWhole(judged) ? counts.join(' · ') : t(`readings.${judged.reading}`)}
          </Text>
        </Stack>
        {picking && <Tick size={24} color={picked ? colors.accent : colors.faint} />}
      </Touchable>
      {!picking && (
        <IconButton
          plain
          icon={Trash}
          label={t('history.delete', { name })}
          onPress={() => deleteScan(scan)}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: space.xs },
  picked: { borderColor: colors.accent },
  scan: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingVertical: space.sm,
    paddingLeft: space.sm,
  },
  choice: { paddingRight: 10 },
}));
