import { signInWithToken } from '@demilune/app/src/features/account';
import { Button } from '@demilune/app/src/shared/components/Button';
import { SectionTitle } from '@demilune/app/src/shared/components/SectionTitle';
import { Stack } from '@demilune/app/src/shared/components/Stack';
import { askStandIns } from '../askStandIns.js';

const LOGINS = {
  'New member': '/logins',
  'Free member': '/logins/free',
  'Subscriber with two months of history': '/logins/subscriber',
};

export function LoginSection({ onSignedIn }) {
  async function signIn(path) {
    const { token } = await askStandIns('POST', path, {});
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
