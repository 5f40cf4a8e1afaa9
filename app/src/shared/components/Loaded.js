import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, useTheme } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function Spinner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label={t('loading')} color={colors.accent} style={styles.spinner} />
  );
}

/** Draws its children once a `useRecords` result is ready, so a failed read never looks empty. */
export function Loaded({ from: { status, retry }, children }) {
  const { t } = useTranslation();
  if (status === 'ready') return children;
  if (status === 'loading') return <Spinner />;
  return (
    <EmptyState
      icon={CircleAlert}
      color="caution"
      title={t('unread')}
      body={t('problems.readFailed')}
    >
      <Button kind="secondary" label={t('actions.retry')} onPress={retry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xl } });
