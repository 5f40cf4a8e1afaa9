import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { useTranslation } from 'react-i18next';
import { APPLE } from '@/services/auth/appleProvider';
import { Button } from '@/shared/components/Button';
import { radius, size, useTheme } from '@/shared/theme';

/** "Continue with …". Apple's guidelines ask for the system's own button. */
export function ProviderButton({ provider: { id, name }, kind, onPress }) {
  const { t } = useTranslation('account');
  const { scheme } = useTheme();
  if (id !== APPLE)
    return <Button kind={kind} label={t('signIn.provider', { name })} onPress={onPress} />;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle[scheme === 'dark' ? 'WHITE' : 'BLACK']}
      cornerRadius={radius.lg}
      style={{ height: size.button }}
      onPress={onPress}
    />
  );
}
