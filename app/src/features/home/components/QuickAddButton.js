import { LinearGradient } from 'expo-linear-gradient';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/shared/components/Touchable';
import { openSheet } from '@/shared/overlays';
import { radius, size, space, themedStyles, useTheme, withAlpha } from '@/shared/theme';
import { QuickAddSheet } from './QuickAddSheet';

const openQuickAdd = () => openSheet(QuickAddSheet);

export function QuickAddButton() {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable label={t('quickAdd.open')} onPress={openQuickAdd} style={styles.button}>
      <LinearGradient
        colors={[colors.accent, colors.cycle]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.face}
      >
        <Plus size={28} color={colors.onAccent} />
      </LinearGradient>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    borderRadius: radius.lg,
    boxShadow: `0 6px 22px ${withAlpha(colors.accent, 0.35)}`,
  },
  face: {
    width: size.button,
    height: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
  },
}));
