import { barcodeForm } from '@demilune/core/meals';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { FormField } from '@/shared/components/FormField';
import { Sheet } from '@/shared/components/Sheet';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { useCamera } from '../hooks/useCamera';
import { Viewfinder } from './Viewfinder';

/** Closes with a barcode that she has typed or, `withCamera`, scanned. */
export function BarcodeSheet({ withCamera, close }) {
  const { t } = useTranslation('camera');
  const camera = useCamera(withCamera, (barcode) => barcode && close(barcode));
  const { form, save, edited } = useSchemaForm({
    schema: barcodeForm,
    values: { barcode: '' },
    onSave: ({ barcode }) => close(barcode),
  });
  return (
    <Sheet title={t('barcode.title')} edited={edited}>
      {camera.running && !camera.broken && <Viewfinder camera={camera} hint={t('barcode.aim')} />}
      <FormField
        form={form}
        name="barcode"
        label={t('barcode.digits')}
        hint={t('barcode.hint')}
        inputMode="numeric"
        autoFocus={!withCamera}
        onSubmitEditing={save}
      />
      <Button label={t('actions.done')} onPress={save} />
    </Sheet>
  );
}
