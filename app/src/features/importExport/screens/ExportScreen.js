import Braces from 'lucide-react-native/icons/braces';
import Images from 'lucide-react-native/icons/images';
import Table from 'lucide-react-native/icons/table';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { IntroCard } from '@/shared/components/IntroCard';
import { ListCard, ListRow } from '@/shared/components/ListRow';
import { Notice, ProblemNotice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { TaskProgress } from '../components/TaskProgress';
import { WhenRestored } from '../components/WhenRestored';
import { useLongTask } from '../hooks/useLongTask';
import { shareExport } from '../shareExport';

const ART = require('@lobehub/fluent-emoji-3d/assets/1f4e6.webp');

export function ExportScreen() {
  const { t } = useTranslation('importExport');
  const { task, problem, run } = useLongTask();
  const [withPhotos, setWithPhotos] = useState(true);
  const [outcome, setOutcome] = useState();
  const wordsFor = (name) => t(`export.${name}`, { returnObjects: true });
  const start = async () =>
    setOutcome(await run('exporting', (onProgress) => shareExport({ withPhotos }, onProgress)));

  if (task) return <TaskProgress title={t('export.screen')} icon={Upload} task={task} />;
  const footer = (
    <WhenRestored>
      <ProblemNotice problem={problem} />
      {outcome?.missingPhotos > 0 && (
        <Notice
          color="caution"
          text={t('export.missingPhotos', { count: outcome.missingPhotos })}
        />
      )}
      <Button label={t('export.start')} onPress={start} />
    </WhenRestored>
  );
  return (
    <Screen title={t('export.screen')} footer={footer}>
      <IntroCard glow="water" art={ART} title={t('export.title')} body={t('export.body')} />
      <ListCard>
        <ListRow icon={Braces} {...wordsFor('json')} />
        <ListRow icon={Table} color="friendly" {...wordsFor('csv')} />
        <SwitchRow
          icon={Images}
          color="caution"
          {...wordsFor('photos')}
          value={withPhotos}
          onChange={setWithPhotos}
        />
      </ListCard>
    </Screen>
  );
}
