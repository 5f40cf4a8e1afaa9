import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Loaded } from '@/shared/components/Loaded';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Text } from '@/shared/components/Text';
import { useToday } from '@/storage';
import { useProgress } from '../hooks/useProgress';
import { statusSentence } from '../wording';
import { WeightHistory } from './WeightHistory';

/** Body's chart of her last three months, which leads to Progress. */
export function TrendCard() {
  const { t } = useTranslation('progress');
  const { navigate } = useNavigation();
  const gentle = useToday((today) => today.gentle);
  const { input, progress, ...read } = useProgress();
  return (
    <Card>
      <SectionTitle
        title={t('trend')}
        action={{ label: t('weighIns'), onPress: () => navigate('WeighIns') }}
      />
      <Loaded from={read}>
        <WeightHistory input={input} progress={progress} range="quarter" />
        {progress && !gentle && (
          <Text variant="small" color="secondary">
            <Text variant="smallStrong">{`${t(`status.${progress.status}.title`)}. `}</Text>
            {statusSentence(progress)}
          </Text>
        )}
      </Loaded>
      <Button
        small
        kind="secondary"
        label={t(gentle ? 'openGentle' : 'open')}
        onPress={() => navigate('Progress')}
      />
    </Card>
  );
}
