import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Text } from '@/shared/components/Text';

const MAX_NAMED = 12;

export function Unrecognised({ judged }) {
  const { t } = useTranslation('labels');
  const names = [...new Set(judged.unrecognised.map(({ name }) => name))];
  if (names.length === 0) return null;
  const more = names.length - MAX_NAMED;
  const shown =
    more > 0 ? [...names.slice(0, MAX_NAMED), t('result.andMore', { count: more })] : names;
  return (
    <>
      <SectionTitle title={t('result.unrecognised')} />
      <Card accessible gap="xs">
        <Text variant="strong">{shown.join(' · ')}</Text>
        <Text variant="small" color="secondary">
          {t('result.unrecognisedNote', { count: names.length })}
        </Text>
      </Card>
    </>
  );
}
