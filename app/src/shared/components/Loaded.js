import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, useTheme } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

export function Spinner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label={t('loading')} color={colors.accent} style={styles.spinner} />
  );
}

/**
 * Draws its children once a `useRecords` result is ready, so that neither a failed read nor a
 * restore that has yet to finish looks like an empty log.
 */
export function Loaded({ from: { status, retry, isIncomplete }, children }) {
  const { t } = useTranslation();
  if (status === 'ready')
    return (
      <>
        {isIncomplete && <Notice icon={CloudDownload} text={t('incomplete')} />}
        {children}
      </>
    );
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
