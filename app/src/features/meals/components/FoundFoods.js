import { withPhotoItems } from '@demilune/core/meals';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { discardAiRequest } from '@/features/ai';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Photo } from '@/shared/components/Photo';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { showUndo } from '@/shared/overlays';
import { radius, space } from '@/shared/theme';
import { useShowsKcal } from '../hooks/useShowsKcal';
import { kcalOf, namesOf } from '../wording';
import { DeclineButton } from './DeclineButton';

/** Offers the foods that the AI saw in a photo. The draft changes only by her choice. */
export function FoundFoods({ request, draft, change }) {
  const { t } = useTranslation('meals');
  const showsKcal = useShowsKcal();
  const { items } = request.answer;
  useAnnouncement(t('found.title'));

  function add() {
    change((latest) => withPhotoItems(latest, items));
    discardAiRequest(request);
  }

  function replace() {
    change((latest) => withPhotoItems(latest, items, { replace: true }));
    const offerAgain = discardAiRequest(request);
    showUndo(t('found.replaced'), () => {
      const { source, unread, photoUnread } = draft;
      change((latest) => ({ ...latest, items: draft.items, source, unread, photoUnread }));
      return offerAgain();
    });
  }

  return (
    <Card glow="accent" style={styles.card}>
      <Row gap="gap" align="flex-start">
        <Photo photo={request.photo} style={styles.photo} />
        <Stack fill>
          <Text variant="strong">{t('found.title')}</Text>
          <Text variant="small" color="secondary">
            {namesOf(items)}
          </Text>
          {showsKcal && (
            <Text variant="smallStrong" color="calories">
              {`${t('review.about')} ${kcalOf(items)}`}
            </Text>
          )}
        </Stack>
        <DeclineButton request={request} />
      </Row>
      {draft.items.length === 0 ? (
        <Button small kind="secondary" label={t('found.use')} onPress={add} />
      ) : (
        <Row wrap>
          <Button
            small
            kind="secondary"
            label={t('found.replace')}
            onPress={replace}
            style={styles.choice}
          />
          <Button
            small
            kind="secondary"
            label={t('found.add')}
            onPress={add}
            style={styles.choice}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.gap },
  photo: { width: 56, height: 56, borderRadius: radius.sm },
  choice: { flexGrow: 1, maxWidth: '100%' },
});
