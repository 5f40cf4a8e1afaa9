import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { space } from '@/shared/theme';
import { Heading } from '../components/Heading';
import { LegalLinks } from '../components/LegalLinks';
import { MoonScene } from '../components/MoonScene';
import { SignInOptions } from '../components/SignInOptions';
import { restoreSession, useSession } from '../session';

export function SignInScreen() {
  const { t } = useTranslation('account');
  const { deleted, expired, contact } = useSession();
  return (
    <Screen bare contentStyle={styles.content}>
      {deleted && (
        <Notice role="status" icon={CircleCheck} color="friendly" text={t('signIn.deleted')} />
      )}
      {expired && (
        <Notice text={t('signIn.again', { contact })}>
          <Button small kind="quiet" label={t('actions.notNow')} onPress={restoreSession} />
        </Notice>
      )}
      <MoonScene />
      <Heading variant="hero" align="center" title={t('signIn.name')} body={t('signIn.promise')} />
      <SignInOptions />
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: space.md, paddingBottom: space.xs } });
