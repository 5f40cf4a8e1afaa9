import { signInWithToken } from '@/features/account';
import { Button } from '@/shared/components/Button';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Stack } from '@/shared/components/Stack';
import { callStandIns } from '../callStandIns.js';

const LOGINS = {
  'New member': '/logins',
  'Free member': '/logins/free',
  'Subscriber with two months of history': '/logins/subscriber',
};

export function LoginSection({ onSignedIn }) {
  async function signIn(path) {
    const { token } = await callStandIns('POST', path, {});
    await signInWithToken(token);
    onSignedIn();
  }
  return (
    <Stack gap="sm">
      <SectionTitle title="Test logins" />
      {Object.entries(LOGINS).map(([label, path]) => (
        <Button key={path} small kind="secondary" label={label} onPress={() => signIn(path)} />
      ))}
    </Stack>
  );
}
