import { isProblem } from '@demilune/core/problems';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/shared/components/Chip';
import { Notice, NoticeButton, ProblemNotice } from '@/shared/components/Notice';
import { QueuedPrompt } from '@/shared/components/PromptQueue';
import { Row } from '@/shared/components/Stack';
import { formatMonth, formatShortDate } from '@/shared/copy';
import { showToast } from '@/shared/overlays';
import { accountValue, answerOrphanedEdit, dismissLosses, useSyncStatus } from '@/storage';

// Sync retries these by itself, and an expired session has a notice of its own.
const RETRIED = ['offline', 'tooSlow', 'serverTrouble', 'tooManyRequests', 'signedOut'];
const MAX_DATES_NAMED = 5;

/** The one thing that has gone wrong with her records which she most needs to know. */
export function SyncPrompt() {
  const problem = useSyncStatus((status) => status.problem);
  const loss = useSyncStatus(({ losses }) => losses[0]);
  const [orphaned] = accountValue('orphanedEdits').use();
  const notice =
    (loss && <LossNotice loss={loss} />) ||
    (orphaned && <OrphanedEditNotice orphaned={orphaned} />) ||
    (problem && !isProblem(problem, ...RETRIED) && <ProblemNotice problem={problem} />);
  return notice ? <QueuedPrompt name="sync">{notice}</QueuedPrompt> : null;
}

const formatSlot = (slot) =>
  (slot.length === 'YYYY-MM'.length ? formatMonth : formatShortDate)(slot);

/** Offers her an edit whose record another phone has deleted. */
function OrphanedEditNotice({ orphaned }) {
  const { t } = useTranslation('home');
  const what = t([`sync.one.${orphaned.collection}`, 'sync.one.other']);

  async function keep() {
    await answerOrphanedEdit(orphaned, { keep: true });
    showToast(t('sync.kept'));
  }

  return (
    <Notice
      icon={Smartphone}
      text={t('sync.orphaned', { what, date: formatShortDate(orphaned.record.date) })}
    >
      <Row wrap>
        <Chip label={t('deletedElsewhere.keep')} onPress={keep} />
        <Chip
          label={t('deletedElsewhere.drop')}
          onPress={() => answerOrphanedEdit(orphaned, { keep: false })}
        />
      </Row>
    </Notice>
  );
}

/** Says which records were damaged before they had been sent. */
function LossNotice({ loss: { collection, slots } }) {
  const { t } = useTranslation('home');
  const what = t([`sync.some.${collection}`, 'sync.some.other']);
  const named = slots.map(formatSlot);
  const when = slots.length > MAX_DATES_NAMED ? `${named[0]} – ${named.at(-1)}` : named.join(', ');
  return (
    <Notice role="alert" icon={CircleAlert} color="caution" text={t('sync.lost', { what, when })}>
      <NoticeButton label={t('sync.understood')} onPress={() => dismissLosses(collection)} />
    </Notice>
  );
}
