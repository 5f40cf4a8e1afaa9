import { itemOfOwnFood } from '@demilune/core/meals';
import { foodsToKeep } from '@demilune/core/meals/entry';
import { mealTypeIn } from '@demilune/core/nutrition';
import { useTranslation } from 'react-i18next';
import { closeAiRequest } from '@/features/ai';
import { newId } from '@/services/ids';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { log } from '@/storage';
import { useTextAnswers } from '../askAboutText';
import { DeclineButton } from './DeclineButton';
import { ItemLines } from './ItemLines';

export const TextAnswers = ({ text, onPick }) =>
  useTextAnswers(text).map((request) => (
    <TextAnswer key={request.id} request={request} onPick={onPick} />
  ));

/** Offers the AI's answer to what she typed. The meal changes only by her choice. */
function TextAnswer({ request, onPick }) {
  const { t } = useTranslation('meals');
  const { input, answer } = request;
  const foods = foodsToKeep(input.text, answer.items);
  useAnnouncement(t('askAi.answer'));

  async function add(items) {
    onPick({ items, mealType: mealTypeIn(input.text) }, input.text);
    await closeAiRequest(request);
  }

  async function addAndKeep() {
    const kept = foods.map(async (food, at) =>
      food ? itemOfOwnFood(await log.add('ownFoods', { id: newId(), ...food })) : answer.items[at],
    );
    await add(await Promise.all(kept));
  }

  return (
    <Card glow="accent">
      <Row align="flex-start">
        <Stack fill>
          <Text variant="strong" color="accent">
            {t('askAi.answer')}
          </Text>
          <Text variant="small" color="secondary" numberOfLines={2}>
            {`“${input.text}”`}
          </Text>
        </Stack>
        <DeclineButton request={request} />
      </Row>
      <ItemLines items={answer.items} />
      <Stack gap="sm">
        <Button small label={t('askAi.add')} onPress={() => add(answer.items)} />
        {foods.some(Boolean) && (
          <Button small kind="secondary" label={t('askAi.addAndKeep')} onPress={addAndKeep} />
        )}
      </Stack>
    </Card>
  );
}
