import { useTranslation } from 'react-i18next';
import { accountValue } from '@/storage';
import { Chip } from './Chip';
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

/**
 * A notice with `actions`, each `{ label, onPress }`, that waits its turn in a `PromptQueue`.
 * Once she dismisses it, it stays away until its `occasion` changes.
 */
export function Prompt({ name, occasion, actions = [], dismissLabel, ...notice }) {
  const { t } = useTranslation();
  const { isDismissed, dismiss } = useDismissal(name, occasion);
  if (isDismissed) return null;
  return (
    <QueuedPrompt name={name}>
      <Notice {...notice}>
        <Row wrap>
          {actions.map((action) => (
            <Chip key={action.label} {...action} />
          ))}
          <Chip label={dismissLabel ?? t('actions.notNow')} onPress={dismiss} />
        </Row>
      </Notice>
    </QueuedPrompt>
  );
}
