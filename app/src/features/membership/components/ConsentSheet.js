import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Sheet } from '../../../shared/components/Sheet';
import { saveSettings } from '../../../storage';

export function ConsentSheet({ close }) {
  const { t } = useTranslation('membership');
  async function agree() {
    await saveSettings({ profile: { aiConsent: true } });
    close('granted');
  }
  return (
    <Sheet title={t('consent.title')}>
      <Button label={t('consent.agree')} onPress={agree} />
    </Sheet>
  );
}
