import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Screen } from '@/shared/components/Screen';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';

export function TaskProgress({ task: { name, progress, onStop }, icon, ...screen }) {
  const { t } = useTranslation('importExport');
  const title = t(`tasks.${name}.title`);
  useAnnouncement(title);
  const footer = onStop && <Button kind="secondary" label={t('tasks.stop')} onPress={onStop} />;
  return (
    <Screen footer={footer} {...screen}>
      <EmptyState icon={icon} title={title} body={t(`tasks.${name}.body`)}>
        <ProgressBar progress={progress} label={title} />
      </EmptyState>
    </Screen>
  );
}
