import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { IconButton } from '@/shared/components/IconButton';
import { size, useTheme } from '@/shared/theme';
import { useRefresh } from '../hooks/useRefresh';

export const RefreshButton = memo(function RefreshButton({ habits }) {
  const { t } = useTranslation('suggestion');
  const { colors } = useTheme();
  const { refresh, refreshing } = useRefresh(habits);
  return refreshing ? (
    <ActivityIndicator aria-label={t('refreshing')} color={colors.accent} style={styles.refresh} />
  ) : (
    <IconButton
      plain
      icon={RefreshCw}
      label={t('refresh')}
      onPress={refresh}
      style={styles.refresh}
    />
  );
});

const styles = StyleSheet.create({
  // A full-size target that does not make the title's line taller.
  refresh: { width: size.touch, height: size.touch, marginVertical: -14, marginRight: -13 },
});
