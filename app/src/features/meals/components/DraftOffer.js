import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { Notice, NoticeButton } from '@/shared/components/Notice';
import { Row } from '@/shared/components/Stack';
import { useToday } from '@/storage';
import { unfinishedBesides } from '../storedDraft';
import { namesOf, occasionOf } from '../wording';

/** Offers a meal that she left unfinished, to go on with as it was or in place of the new `draft`. */
export function DraftOffer({ draft, change }) {
  const { t } = useTranslation('meals');
  const today = useToday((day) => day.date);
  const left = unfinishedBesides(draft);
  if (!left) return null;

  const text = t('unfinished.offer', {
    occasion: occasionOf(left, today),
    foods: namesOf(left.items) || t('unfinished.photo'),
  });
  const moveHere = ({ eatenAt, type }) => ({ ...left, eatenAt, type });
  return (
    <Notice icon={PencilLine} text={text}>
      <Row wrap>
        <NoticeButton label={t('unfinished.open')} onPress={() => change(() => left)} />
        <NoticeButton label={t('unfinished.move')} onPress={() => change(moveHere)} />
      </Row>
    </Notice>
  );
}
