import { dateOf, stampOf } from '@demilune/core/dates';
import { optionalTypedNumber, RANGES } from '@demilune/core/input';
import { MEASUREMENT_SITES } from '@demilune/core/records';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DateField } from '@/shared/components/DateField';
import { entryDate, EntrySheet } from '@/shared/components/EntrySheet';
import { FormField } from '@/shared/components/FormField';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useEntryTime } from '@/shared/hooks/useEntryTime';

const bySite = (valueOf) =>
  Object.fromEntries(MEASUREMENT_SITES.map((site) => [site, valueOf(site)]));

const schemaFor = (record) =>
  z
    .object({ ...bySite(() => optionalTypedNumber(RANGES.measurementCm)), date: entryDate(record) })
    .refine((entry) => MEASUREMENT_SITES.some((site) => entry[site]), {
      message: 'oneSite',
      path: [MEASUREMENT_SITES[0]],
    });

export function MeasurementSheet({ record, close }) {
  const { t } = useTranslation('body');
  const likelyDate = dateOf(useEntryTime());
  const date = record?.date ?? likelyDate;
  return (
    <EntrySheet
      copy="body:measurement"
      collection="measurements"
      record={record}
      schema={schemaFor(record)}
      values={{ ...bySite((site) => String(record?.[site] ?? '')), date }}
      fieldsOf={(parsed) => ({ ...parsed, createdAt: record?.createdAt ?? stampOf(Date.now()) })}
      close={close}
    >
      {(form) => (
        <>
          <Text color="secondary">{t('measurement.hint')}</Text>
          <Row wrap gap="gap" align="flex-start">
            {MEASUREMENT_SITES.map((site) => (
              <FormField
                key={site}
                form={form}
                name={site}
                numeric
                label={t(`measurement.sites.${site}`)}
                unit="cm"
                style={{ width: '45%', flexGrow: 1 }}
              />
            ))}
          </Row>
          <FormField form={form} name="date" as={DateField} label={t('date')} />
        </>
      )}
    </EntrySheet>
  );
}
