import { per100gOf } from '@demilune/core/meals';
import { doubtsOf } from '@demilune/core/panels';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BarcodeControl, FoodFields, useShowsKcal } from '@/features/meals';
import { Card } from '@/shared/components/Card';
import { Chip } from '@/shared/components/Chip';
import { Field } from '@/shared/components/Field';
import { FormField } from '@/shared/components/FormField';
import { Notice } from '@/shared/components/Notice';
import { NutrientStats } from '@/shared/components/NutrientStats';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Row, Stack } from '@/shared/components/Stack';

/** A pack's name, figures and barcode. The figures are fields unless its `panel` was read beyond doubt. */
export function FoodCard({ form, panel, food }) {
  const { t } = useTranslation('packaged');
  const showsKcal = useShowsKcal();
  const [isEditing, setEditing] = useState(!panel?.per100g || !food);
  const { blank = [], toConfirm = [] } = panel ? doubtsOf(panel, { hidesKcal: !showsKcal }) : {};
  const hints = Object.fromEntries([
    ...blank.map((doubt) => [doubt === 'servingGrams' ? 'grams' : doubt, t('review.notRead')]),
    ...(panel?.addsUp || blank.length > 0 ? toConfirm : []).map((doubt) => [
      doubt,
      t('review.check'),
    ]),
  ]);

  return (
    <Card>
      <FormField
        form={form}
        name="name"
        label={t('meals:ownFood.name')}
        placeholder={t('review.namePrompt')}
      />
      {panel?.prepared && <Notice text={t('review.prepared')} />}
      {isEditing ? (
        <>
          {panel && <Doubts addsUp={panel.addsUp} blank={blank} toConfirm={toConfirm} />}
          <FoodFields form={form} hints={hints} />
          {panel && (
            <FormField
              form={form}
              name="confirmed"
              as={Confirmation}
              isNeeded={toConfirm.length > 0}
            />
          )}
        </>
      ) : (
        <Stack gap="sm">
          <SectionTitle
            title={`${t('meals:ownFood.per.100g', { unit: panel.unit })} · ${t('review.addsUp')}`}
            action={{ label: t('actions.edit'), onPress: () => setEditing(true) }}
          />
          <NutrientStats figures={per100gOf(food)} showsKcal={showsKcal} decimals={1} />
        </Stack>
      )}
      <FormField form={form} name="barcode" as={BarcodeControl} />
    </Card>
  );
}

function Doubts({ addsUp, blank, toConfirm }) {
  const { t } = useTranslation('packaged');
  const unread = blank.filter((doubt) => doubt !== 'servingGrams');

  function listed(doubts) {
    const names = doubts.map((doubt) => t(`doubts.${doubt}`));
    return {
      figures:
        names.length > 1
          ? t('and', { first: names.slice(0, -1).join(', '), last: names.at(-1) })
          : names[0],
    };
  }
  const text = [
    unread.length > 0 && t('review.blank', listed(unread)),
    blank.includes('servingGrams') && t('review.noWeight'),
    toConfirm.length > 0 &&
      (addsUp || unread.length > 0
        ? t('review.unsure', listed(toConfirm))
        : t('review.doesNotAddUp')),
  ]
    .filter(Boolean)
    .join(' ');
  return text ? <Notice color="caution" text={text} /> : null;
}

function Confirmation({ value, error, isNeeded, onChange }) {
  const { t } = useTranslation('packaged');
  if (!isNeeded && !error && !value) return null;
  return (
    <Field error={error}>
      <Row>
        <Chip
          icon={Check}
          label={t('review.confirm')}
          selected={value}
          onPress={() => onChange(!value)}
        />
      </Row>
    </Field>
  );
}
