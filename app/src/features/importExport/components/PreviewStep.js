import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { IntroCard } from '@/shared/components/IntroCard';
import { ProblemNotice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { Figure } from '@/shared/components/Stat';
import { Text } from '@/shared/components/Text';
import { formatNumber } from '@/shared/copy';
import { formatSpans, totalOf } from '../wording';
import { FoundRecords } from './FoundRecords';
import { SkippedList } from './SkippedList';

const NOTHING_ART = require('@lobehub/fluent-emoji-3d/assets/1f4c2.webp');

export function PreviewStep({ flow: { step, problem, pick, store }, ...screen }) {
  const { t } = useTranslation('importExport');
  const { summary, skipped } = step.plan;
  const count = totalOf(summary.added);
  const action =
    count > 0
      ? { label: t('preview.store', { count }), onPress: store }
      : { label: t('preview.pickAgain'), onPress: pick };
  return (
    <Screen footer={<Button {...action} />} {...screen}>
      <ProblemNotice problem={problem} />
      {count > 0 ? (
        <Card glow="accent" gap="xs">
          <Text variant="eyebrow">{t('preview.found')}</Text>
          <Figure
            variant="hero"
            value={formatNumber(count)}
            unit={t('preview.records', { count })}
          />
          <Text variant="strong">{formatSpans(summary.added)}</Text>
          <Text variant="small" color="secondary">
            {summary.sources.length > 0 &&
              t('preview.from', { sources: summary.sources.join(', ') })}
            {t('preview.note')}
          </Text>
          {skipped.length > 0 && (
            <Text variant="smallStrong" color="caution">
              {t('preview.leftOut', { count: skipped.length })}
            </Text>
          )}
        </Card>
      ) : (
        <IntroCard
          glow="caution"
          art={NOTHING_ART}
          title={t('preview.nothing')}
          body={t('preview.nothingBody')}
        />
      )}
      <FoundRecords plan={step.plan} />
      <SkippedList skipped={skipped} />
    </Screen>
  );
}
