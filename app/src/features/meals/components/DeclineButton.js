import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { discardAiRequest } from '@/features/ai';
import { IconButton } from '@/shared/components/IconButton';
import { showUndo } from '@/shared/overlays';
import { space } from '@/shared/theme';

/** The cross in the corner of an AI answer. It has an Undo, since the answer cost her a use. */
export function DeclineButton({ request }) {
  const { t } = useTranslation('meals');
  return (
    <IconButton
      plain
      icon={X}
      label={t('found.decline')}
      onPress={() => showUndo(t('ai:discarded'), discardAiRequest(request))}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { margin: -space.sm } });
