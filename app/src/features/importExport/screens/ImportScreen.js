import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { useBackButton } from '@/shared/hooks/useBackButton';
import { DoneStep } from '../components/DoneStep';
import { PreviewStep } from '../components/PreviewStep';
import { QuestionStep } from '../components/QuestionStep';
import { StartStep } from '../components/StartStep';
import { TaskProgress } from '../components/TaskProgress';
import { useImport } from '../hooks/useImport';

const STEPS = { start: StartStep, question: QuestionStep, preview: PreviewStep, done: DoneStep };

export function ImportScreen() {
  const { t } = useTranslation('importExport');
  const flow = useImport();
  const stepsBack = !flow.task && ['question', 'preview'].includes(flow.step.name);
  useBackButton(flow.back, stepsBack);

  if (flow.task) return <TaskProgress title={t('title')} icon={Download} task={flow.task} />;
  const Step = STEPS[flow.step.name];
  return <Step title={t('title')} flow={flow} onBack={stepsBack ? flow.back : undefined} />;
}
