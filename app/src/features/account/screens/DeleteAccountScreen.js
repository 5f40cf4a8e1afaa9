import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Heart from 'lucide-react-native/icons/heart';
import UserRound from 'lucide-react-native/icons/user-round';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/services/network';
import { Button } from '@/shared/components/Button';
import { ListCard, ListRow } from '@/shared/components/ListRow';
import { Notice, ProblemNotice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { confirm } from '@/shared/overlays';
import { Heading } from '../components/Heading';
import { SessionNotice } from '../components/SessionNotice';
import { deleteAccount } from '../session';
import { revokeProviders } from '../signIn';

async function revokeAndDelete() {
  if (await revokeProviders()) await deleteAccount();
}

export function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const online = useOnline();
  const { run, busy, problem } = useAsyncAction();

  function ask() {
    confirm({
      title: t('deletion.confirmTitle'),
      body: t('deletion.confirmBody'),
      confirmLabel: t('deletion.confirm'),
      cancelLabel: t('deletion.keep'),
    }).then((sure) => sure && run(revokeAndDelete));
  }

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <>
          {online ? (
            <ProblemNotice problem={problem} />
          ) : (
            <Notice icon={CloudOff} text={t('deletion.offline')} />
          )}
          <Button
            kind="secondary"
            label={t(busy ? 'deletion.working' : 'deletion.action')}
            disabled={!online || busy}
            onPress={ask}
          />
        </>
      }
    >
      <SessionNotice />
      <Notice icon={CreditCard} color="caution" text={t('deletion.subscription')} />
      <Heading variant="title" title={t('deletion.headline')} body={t('deletion.body')} />
      <ListCard>
        <ListRow icon={Utensils} color="calories" title={t('deletion.food')} />
        <ListRow icon={Heart} color="cycle" title={t('deletion.logs')} />
        <ListRow icon={UserRound} title={t('deletion.profile')} />
      </ListCard>
    </Screen>
  );
}
