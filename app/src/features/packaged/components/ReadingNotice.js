import { isProblem } from '@demilune/core/problems';
import { useTranslation } from 'react-i18next';
import { Notice, NoticeButton, ProblemNotice } from '@/shared/components/Notice';

/** What became of a photo whose figures are not in her form, and the way on. */
export function ReadingNotice({ request, onAccept, onRetry, onRetake }) {
  const { t } = useTranslation('packaged');
  const { problem, status } = request;
  if (problem) {
    const needsAnother = isProblem(problem, 'noPanel', 'notAnImage', 'photoMissing');
    return (
      <ProblemNotice problem={problem}>
        <NoticeButton
          label={t(needsAnother ? 'review.again' : 'actions.retry')}
          onPress={needsAnother ? onRetake : onRetry}
        />
      </ProblemNotice>
    );
  }
  if (status === 'late') return <Notice text={t('ai:late')} />;
  return status === 'answered' ? (
    <Notice text={t('review.answered')}>
      <NoticeButton label={t('review.useAnswer')} onPress={() => onAccept(request)} />
    </Notice>
  ) : (
    <Notice text={t('review.unread')}>
      <NoticeButton label={t('review.read')} onPress={onRetry} />
    </Notice>
  );
}
