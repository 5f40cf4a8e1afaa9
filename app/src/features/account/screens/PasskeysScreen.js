import { dateOf } from '@demilune/core/dates';
import { modelName, osName } from 'expo-device';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addPasskey, listPasskeys, removePasskey } from '@/services/auth/passkeys';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { ListCard, ListRow } from '@/shared/components/ListRow';
import { Spinner } from '@/shared/components/Loaded';
import { Screen } from '@/shared/components/Screen';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Text } from '@/shared/components/Text';
import { formatDay, problemMessage } from '@/shared/copy';
import { confirm, showToast } from '@/shared/overlays';
import { useToday } from '@/storage';
import { useFetch } from '../hooks/useFetch';

export function PasskeysScreen() {
  const { t } = useTranslation('account');
  const [{ passkeys }, setListed] = useState({});
  const { problem, retry } = useFetch(useCallback(() => listPasskeys().then(setListed), []));

  async function add() {
    const listed = await addPasskey(modelName || osName || t('passkeys.unnamed'));
    if (!listed) return;
    setListed(listed);
    showToast(t('passkeys.added'));
  }

  async function remove(id) {
    const sure = await confirm({
      title: t('passkeys.removeTitle'),
      body: t('passkeys.removeBody'),
      confirmLabel: t('passkeys.remove'),
    });
    if (sure) setListed(await removePasskey(id));
  }

  return (
    <Screen
      title={t('passkeys.title')}
      footer={passkeys && <Button icon={Plus} label={t('passkeys.add')} onPress={add} />}
    >
      {!passkeys && problem && (
        <EmptyState
          icon={CloudOff}
          color="caution"
          title={t('unread')}
          body={problemMessage(problem)}
        >
          <Button kind="secondary" label={t('actions.retry')} onPress={retry} />
        </EmptyState>
      )}
      {!passkeys && !problem && <Spinner />}
      {passkeys?.length === 0 && (
        <EmptyState icon={KeyRound} title={t('passkeys.headline')} body={t('passkeys.body')} />
      )}
      {passkeys?.length > 0 && (
        <>
          <SectionTitle title={t('passkeys.yours')} />
          <ListCard>
            {passkeys.map(({ id, ...passkey }) => (
              <PasskeyRow key={id} {...passkey} onRemove={() => remove(id)} />
            ))}
          </ListCard>
          <Text variant="small" color="secondary">
            {t('passkeys.body')}
          </Text>
        </>
      )}
    </Screen>
  );
}

function PasskeyRow({ name, createdAt, lastUsedAt, onRemove }) {
  const { t } = useTranslation('account');
  const today = useToday(({ date }) => date);
  const day = formatDay(dateOf(lastUsedAt ?? createdAt), today);
  return (
    <ListRow
      icon={KeyRound}
      title={name}
      detail={t(lastUsedAt ? 'passkeys.usedOn' : 'passkeys.addedOn', { day })}
      trailing={
        <IconButton
          plain
          icon={Trash}
          label={t('passkeys.removeNamed', { name })}
          onPress={onRemove}
        />
      }
    />
  );
}
