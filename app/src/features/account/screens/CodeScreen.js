import { CODE_RULES } from '@demilune/core/accounts';
import { isProblem } from '@demilune/core/problems';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newId } from '@/services/ids';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { Text } from '@/shared/components/Text';
import { problemMessage } from '@/shared/copy';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useNow } from '@/shared/hooks/useNow';
import { showToast } from '@/shared/overlays';
import { CodeInput } from '../components/CodeInput';
import { Heading } from '../components/Heading';
import { sendCode, signInWithCode } from '../signIn';

const isWhole = (code) => code.length === CODE_RULES.digits;

export function CodeScreen({ navigation, route }) {
  const { recipient, resendAt } = route.params;
  const { t } = useTranslation('account');
  const { run, busy, problem } = useAsyncAction();
  const [code, setCode] = useState('');
  const [attemptId] = useState(newId);
  const typing = code !== '' && !isWhole(code);

  const check = (digits) =>
    run(() =>
      signInWithCode(recipient, { code: digits, attemptId }).catch((error) => {
        // After any other failure the code may well be right, so it stays for another try.
        if (isProblem(error, 'wrongCode', 'codeExpired')) setCode('');
        // A code that no longer works can be replaced at once.
        if (isProblem(error, 'codeExpired') || error.details?.triesLeft === 0)
          navigation.setParams({ resendAt: 0 });
        throw error;
      }),
    );

  function enter(digits) {
    if (busy || digits === code) return;
    setCode(digits);
    if (isWhole(digits)) check(digits);
  }

  const resend = () =>
    run(async () => {
      setCode('');
      navigation.setParams({ resendAt: await sendCode(recipient) });
      showToast(t('code.resent'));
    });

  return (
    <Screen footer={<Resend from={resendAt} onPress={resend} />}>
      <Heading title={t(`code.title.${recipient.channel}`)} body={t('code.body', CODE_RULES)}>
        <Text variant="strong">{recipient.to}</Text>
      </Heading>
      <CodeInput
        label={t('code.label')}
        hint={t(busy && isWhole(code) ? 'code.checking' : 'code.hint', CODE_RULES)}
        error={problem && !typing && problemMessage(problem)}
        value={code}
        onChange={enter}
      />
      {problem && isWhole(code) && (
        <Button label={t('actions.retry')} onPress={() => check(code)} />
      )}
    </Screen>
  );
}

function Resend({ from, onPress }) {
  const { t } = useTranslation('account');
  const seconds = Math.ceil((from - useNow()) / 1000);
  if (seconds <= 0) return <Button kind="secondary" label={t('code.resend')} onPress={onPress} />;
  return (
    <Text variant="small" color="secondary" align="center">
      {t('code.resendIn', { seconds })}
    </Text>
  );
}
