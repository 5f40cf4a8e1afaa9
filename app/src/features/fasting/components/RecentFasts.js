import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { ListCard, ListRow } from '@/shared/components/ListRow';
import { Loaded } from '@/shared/components/Loaded';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { space } from '@/shared/theme';
import { useCountsHours } from '../hooks/useCountsHours';
import { usePastFasts } from '../hooks/usePastFasts';
import { openPastFast } from '../timeSheets';
import { FastRow } from './FastRow';

export function RecentFasts() {
  const { t } = useTranslation('fasting');
  const navigation = useNavigation();
  const countsHours = useCountsHours();
  const { fasts, read } = usePastFasts(3);

  if (!countsHours && fasts.length === 0 && read.status !== 'failed') return null;
  return (
    <>
      <SectionTitle
        title={t('history.title')}
        action={{
          label: t('history.seeAll'),
          onPress: () => navigation.navigate('FastingHistory'),
        }}
        style={{ marginTop: space.sm }}
      />
      <Loaded from={read}>
        <ListCard>
          {fasts.map((fast) => (
            <FastRow key={fast.id} fast={fast} />
          ))}
          {fasts.length === 0 && (
            <ListRow
              icon={Moon}
              title={t('history.empty.title')}
              detail={t('history.empty.body')}
            />
          )}
          {countsHours && (
            <Button
              small
              kind="quiet"
              icon={Plus}
              label={t('times.add')}
              onPress={openPastFast}
              style={{ marginTop: space.xs }}
            />
          )}
        </ListCard>
      </Loaded>
    </>
  );
}
