import { groupSkipped } from '@demilune/core/imports';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/shared/components/ListRow';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { space } from '@/shared/theme';
import { useToday } from '@/storage';

function SkippedGroup({ group: { message, count, examples } }) {
  const { t } = useTranslation('importExport');
  // The cell at fault may be a calorie figure.
  const showsValues = useToday((today) => !today.profile.hideNumbers);
  const placeOf = ({ file, row, value }) =>
    (row ? t('skipped.row', { file, row }) : file) + (showsValues && value ? `: ${value}` : '');
  const more = count - examples.length;
  return (
    <Stack accessible gap="xs" style={{ paddingVertical: space.gap }}>
      <Text variant="strong">
        {t(examples[0].row ? 'skipped.rows' : 'skipped.files', { count })}
      </Text>
      <Text variant="small">{message}</Text>
      <Stack>
        {[...examples.map(placeOf), ...(more > 0 ? [t('skipped.more', { count: more })] : [])].map(
          (line, at) => (
            <Text key={at} variant="small" color="secondary" numberOfLines={2}>
              {line}
            </Text>
          ),
        )}
      </Stack>
    </Stack>
  );
}

export function SkippedList({ skipped }) {
  const { t } = useTranslation('importExport');
  if (skipped.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('skipped.title')} />
      <ListCard>
        {groupSkipped(skipped).map((group) => (
          <SkippedGroup key={group.message} group={group} />
        ))}
      </ListCard>
    </>
  );
}
