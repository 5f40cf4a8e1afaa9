import Droplet from 'lucide-react-native/icons/droplet';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Images from 'lucide-react-native/icons/images';
import Layers from 'lucide-react-native/icons/layers';
import Moon from 'lucide-react-native/icons/moon';
import Gauge from 'lucide-react-native/icons/gauge';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '@/shared/components/ListRow';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { space } from '@/shared/theme';
import { useToday } from '@/storage';
import { formatFullDate, formatSpans, SAMPLE_OF, totalOf } from '../wording';

const LOOKS = {
  meals: { icon: Utensils, color: 'calories' },
  weights: { icon: Gauge, color: 'friendly' },
  fasts: { icon: Moon, color: 'accent' },
  periods: { icon: Droplet, color: 'cycle' },
  workoutLogs: { icon: Dumbbell, color: 'water' },
};

/** The first, the middle and the last, since a misread date shows at one of the ends. */
function samplesOf(records, { from, to }) {
  const on = (wanted) => records.find(({ date }) => date === wanted);
  return [...new Set([on(from), records[Math.floor(records.length / 2)], on(to)])];
}

function Sample({ collection, record }) {
  const { t } = useTranslation('importExport');
  const hideNumbers = useToday((today) => today.profile.hideNumbers);
  const { title, at, kcal } = SAMPLE_OF[collection](record);
  const detail = [at, !hideNumbers && kcal && t('sample.kcal', { kcal })]
    .filter(Boolean)
    .join(' · ');
  return (
    <Row accessible gap="gap" align="flex-start" style={{ paddingVertical: space.sm }}>
      <Stack fill>
        <Text variant="smallStrong" numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" color="secondary">
            {detail}
          </Text>
        ) : null}
      </Stack>
      <Text variant="small" color="secondary" maxFontSizeMultiplier={1.4}>
        {formatFullDate(record.date)}
      </Text>
    </Row>
  );
}

export function FoundRecords({ plan: { summary, records, photos } }) {
  const { t } = useTranslation('importExport');
  const shown = Object.keys(LOOKS).flatMap((name) =>
    summary.added.filter(({ collection }) => collection === name),
  );
  const others = summary.added.filter(({ collection }) => !LOOKS[collection]);
  const countRow = (name, spans) => ({
    title: t(`counts.${name}`, { count: totalOf(spans) }),
    detail: formatSpans(spans),
  });
  return (
    <>
      {shown.map((span) => (
        <ListCard key={span.collection}>
          <ListRow {...LOOKS[span.collection]} {...countRow(span.collection, [span])} />
          {samplesOf(records[span.collection], span).map((record) => (
            <Sample key={record.id} collection={span.collection} record={record} />
          ))}
        </ListCard>
      ))}
      {others.length + photos.length > 0 && (
        <ListCard>
          {others.length > 0 && <ListRow icon={Layers} {...countRow('others', others)} />}
          {photos.length > 0 && (
            <ListRow
              icon={Images}
              color="caution"
              title={t('counts.photos', { count: photos.length })}
            />
          )}
        </ListCard>
      )}
    </>
  );
}
