import { recipientField } from '@demilune/core/accounts';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/shared/components/Button';
import { FormField } from '@/shared/components/FormField';
import { ProblemNotice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { Heading } from '../components/Heading';
import { sendCode } from '../signIn';

const INPUTS = {
  email: { icon: Mail, inputMode: 'email', autoComplete: 'email' },
  phone: { icon: Smartphone, inputMode: 'tel', autoComplete: 'tel' },
};

export function RecipientScreen({ navigation, route }) {
  const { channel } = route.params;
  const { t } = useTranslation('account');
  const { form, save, problem } = useSchemaForm({
    schema: z.object({ to: recipientField(channel) }),
    values: { to: '' },
    async onSave({ to }) {
      const recipient = { channel, to };
      navigation.navigate('SignInCode', { recipient, resendAt: await sendCode(recipient) });
    },
  });

  return (
    <Screen footer={<Button label={t('recipient.send')} onPress={save} />}>
      <Heading title={t(`recipient.${channel}.title`)} body={t(`recipient.${channel}.body`)} />
      <FormField
        form={form}
        name="to"
        label={t(`recipient.${channel}.label`)}
        placeholder={t(`recipient.${channel}.placeholder`)}
        {...INPUTS[channel]}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={save}
      />
      <ProblemNotice problem={problem} />
    </Screen>
  );
}
