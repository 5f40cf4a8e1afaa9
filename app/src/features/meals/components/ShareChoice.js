import { formatShare, shareForm } from '@demilune/core/meals';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Chip, ChipChoice } from '@/shared/components/Chip';
import { FormField } from '@/shared/components/FormField';
import { Sheet } from '@/shared/components/Sheet';
import { Row } from '@/shared/components/Stack';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import { openSheet } from '@/shared/overlays';

const USUAL_SHARES = [1, 1 / 2, 1 / 3, 1 / 4];
const MORE_SHARES = [3 / 4, 2 / 3, 1 / 5, 1 / 6, 1 / 8];

/** How much of a meal was hers. */
export function ShareChoice({ share, onChange }) {
  const { t } = useTranslation('meals');
  const isUsual = USUAL_SHARES.includes(share);

  async function choose(value) {
    const chosen = value === 'other' ? await openSheet(ShareSheet) : value;
    if (chosen) onChange(chosen);
  }

  return (
    <ChipChoice
      label={t('share.title')}
      options={[
        ...USUAL_SHARES.map((value) => ({
          value,
          label: value === 1 ? t('share.all') : formatShare(value),
        })),
        { value: 'other', label: isUsual ? t('share.other') : formatShare(share) },
      ]}
      value={isUsual ? share : 'other'}
      onChange={choose}
    />
  );
}

function ShareSheet({ close }) {
  const { t } = useTranslation('meals');
  const { form, save, edited } = useSchemaForm({
    schema: shareForm,
    values: { share: '' },
    onSave: ({ share }) => close(share),
  });
  return (
    <Sheet title={t('share.title')} edited={edited}>
      <Row wrap>
        {MORE_SHARES.map((share) => (
          <Chip key={share} label={formatShare(share)} onPress={() => close(share)} />
        ))}
      </Row>
      <FormField
        form={form}
        name="share"
        label={t('share.any')}
        hint={t('share.hint')}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={save}
      />
      <Button label={t('actions.done')} onPress={save} />
    </Sheet>
  );
}
