import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '@/shared/components/ListRow';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { askToSignOut } from '../askToSignOut';
import { useSignInMethods } from '../hooks/useSignInMethods';
import { useSession } from '../session';

export function AccountSection() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const contact = useSession((session) => session.contact);
  const { methods } = useSignInMethods();
  return (
    <>
      <SectionTitle title={t('section.title')} />
      <ListCard>
        {contact && <ListRow icon={UserRound} title={t('section.signedInAs')} detail={contact} />}
        {methods?.passkey && (
          <ListRow
            icon={KeyRound}
            title={t('passkeys.title')}
            onPress={() => navigation.navigate('Passkeys')}
          />
        )}
        <ListRow
          icon={LogOut}
          color="secondary"
          title={t('signOut.action')}
          onPress={askToSignOut}
        />
        <ListRow
          icon={UserRoundX}
          color="secondary"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
    </>
  );
}
