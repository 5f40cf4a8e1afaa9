import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ports } from '@/services/ports';
import { Button } from '@/shared/components/Button';
import { Spinner } from '@/shared/components/Loaded';
import { Notice, ProblemNotice } from '@/shared/components/Notice';
import { Row, Stack } from '@/shared/components/Stack';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { size, space } from '@/shared/theme';
import { useSignInMethods } from '../hooks/useSignInMethods';
import { signInWithPasskey, signInWithProvider } from '../signIn';
import { ProviderButton } from './ProviderButton';

export function SignInOptions() {
  const { t } = useTranslation('account');
  const { methods, problem, retry } = useSignInMethods();
  return (
    <Stack gap="sm" justify="center" style={styles.place}>
      {problem && (
        <>
          <ProblemNotice problem={problem} />
          <Button label={t('actions.retry')} onPress={retry} />
        </>
      )}
      {!problem &&
        (methods ? <Buttons {...methods} providers={ports.signInProviders} /> : <Spinner />)}
    </Stack>
  );
}

function Buttons({ email, phone, passkey, providers }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { run, busy, problem } = useAsyncAction();
  const askFor = (channel) => navigation.navigate('SignInRecipient', { channel });
  const hasMainButton = email || providers.length > 0;
  const secondary = {
    small: true,
    kind: hasMainButton ? 'quiet' : 'primary',
    style: styles.lesser,
  };

  if (!(hasMainButton || phone || passkey)) return <Notice text={t('signIn.none')} />;
  return (
    <>
      <ProblemNotice problem={problem} />
      {email && <Button icon={Mail} label={t('signIn.email')} onPress={() => askFor('email')} />}
      {providers.map((provider) => (
        <ProviderButton
          key={provider.id}
          provider={provider}
          kind={email ? 'secondary' : 'primary'}
          onPress={() => busy || run(() => signInWithProvider(provider))}
        />
      ))}
      <Row wrap>
        {phone && (
          <Button
            {...secondary}
            icon={Smartphone}
            label={t('signIn.phone')}
            onPress={() => askFor('phone')}
          />
        )}
        {passkey && (
          <Button
            {...secondary}
            icon={KeyRound}
            label={t('signIn.passkey')}
            onPress={() => run(signInWithPasskey)}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // Room for every button is kept while they load, so that the moon stays where it is.
  place: { minHeight: 2 * (size.button + space.sm) + size.touch },
  lesser: { flexGrow: 1 },
});
