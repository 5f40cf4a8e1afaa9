import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { accountValue } from '@/storage';
import { space } from '../theme';
import { Chip } from './Chip';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { QueuedPrompt } from './PromptQueue';
import { Row } from './Stack';

const dismissed = accountValue('dismissedPrompts');

export const dismissPrompt = (name, occasion) =>
  dismissed.set({ ...dismissed.get(), [name]: occasion });

/** Whether she has dismissed the prompt `name` for this `occasion`, and a way to. */
export function useDismissal(name, occasion) {
  return {
    isDismissed: dismissed.use()[name] === occasion,
    dismiss: () => dismissPrompt(name, occasion),
  };
}

export function DismissButton({ label, onPress }) {
  const { t } = useTranslation();
  return (
    <IconButton
      plain
      icon={X}
      label={label ?? t('actions.notNow')}
      onPress={onPress}
      style={styles.dismiss}
    />
  );
}

/**
 * A notice with `actions`, each `{ label, onPress }`, that waits its turn in a `PromptQueue`.
 * Once she dismisses it, it stays away until its `occasion` changes.
 */
export function Prompt({ name, occasion, actions = [], dismissLabel, ...notice }) {
  const { isDismissed, dismiss } = useDismissal(name, occasion);
  if (isDismissed) return null;
  return (
    <QueuedPrompt name={name}>
      <Notice trailing={<DismissButton label={dismissLabel} onPress={dismiss} />} {...notice}>
        {actions.length > 0 && (
          <Row wrap>
            {actions.map((action) => (
              <Chip key={action.label} {...action} />
            ))}
          </Row>
        )}
      </Notice>
    </QueuedPrompt>
  );
}

const styles = StyleSheet.create({
  // A full-size target that does not make the line taller.
  dismiss: { marginVertical: -space.gap, marginRight: -space.gap },
});
