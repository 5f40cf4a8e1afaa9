import { withPicked, withReplaced, withRestored } from '@demilune/core/meals';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/shared/components/Chip';
import { Notice } from '@/shared/components/Notice';
import { Row, Stack } from '@/shared/components/Stack';
import { openSheet, showUndo } from '@/shared/overlays';
import { AmountSheet } from './AmountSheet';
import { AskAiButton } from './AskAiButton';
import { ItemCard } from './ItemCard';
import { KcalSheet } from './KcalSheet';
import { TextAnswers } from './TextAnswers';

/** A draft's foods, each a tap from being corrected, and the words that were not understood. */
export function DraftItems({ draft: { items, unread }, change, onFind }) {
  const { t } = useTranslation('meals');

  async function editItem(item, at) {
    const action = await openSheet(item.unweighed ? KcalSheet : AmountSheet, {
      item,
      onSave: (edited) => change((latest) => withReplaced(latest, at, [edited])),
    });
    if (action === 'swap') onFind({ at });
    if (action !== 'remove') return;
    change((latest) => withReplaced(latest, at, []));
    showUndo(t('review.removed', { name: item.name }), () =>
      change((latest) => withRestored(latest, at, item)),
    );
  }

  function addAnswer(picked, asked) {
    change((latest) => {
      const stillUnread = latest.unread.filter((phrase) => !asked.includes(phrase));
      return withPicked({ ...latest, unread: stillUnread }, picked, {});
    });
  }

  return (
    <>
      <Stack gap="sm">
        {items.map((item, at) => (
          <ItemCard key={at} item={item} onPress={() => editItem(item, at)} />
        ))}
      </Stack>
      {unread.length > 0 && (
        <Notice color="caution" text={t('review.unread')}>
          <Row wrap>
            {unread.map((phrase) => (
              <Chip key={phrase} icon={Search} label={phrase} onPress={() => onFind({ phrase })} />
            ))}
          </Row>
        </Notice>
      )}
      {unread.length > 0 && <AskAiButton text={unread.join(', ')} />}
      <TextAnswers onPick={addAnswer} />
    </>
  );
}
