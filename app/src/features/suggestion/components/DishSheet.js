import { useTranslation } from 'react-i18next';
import { ItemLines, useShowsKcal } from '@/features/meals';
import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/Sheet';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { logDish } from '../logDish';
import { dishFacts } from '../wording';

/** What a bought or a usual dish is made of, and the button that logs it. */
export function DishSheet({ mode, dish, close }) {
  const { t } = useTranslation('suggestion');
  const facts = dishFacts(dish, useShowsKcal());

  async function save() {
    await logDish(dish);
    close();
  }

  return (
    <Sheet title={dish.title}>
      {facts ? (
        <Text variant="strong" color="calories">
          {facts}
        </Text>
      ) : null}
      <Stack gap="gap">
        <ItemLines items={dish.items} />
      </Stack>
      <Text variant="small" color="secondary">
        {t(`sheet.${mode}`)}
      </Text>
      <Button label={t('sheet.log')} onPress={save} />
    </Sheet>
  );
}
