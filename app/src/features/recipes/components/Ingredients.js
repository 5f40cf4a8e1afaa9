import { servingCountOf } from '@demilune/core/meals';
import { ingredientsFor, kitchenMeasure } from '@demilune/core/recipes';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/shared/components/Badge';
import { IconButton } from '@/shared/components/IconButton';
import { ListCard } from '@/shared/components/ListRow';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { formatHalves, servingGramsIn } from '../format';

const MAX_BATCHES = 6;

function Ingredient({ ingredient }) {
  const { t } = useTranslation('recipes');
  const measure = kitchenMeasure(ingredient);
  return (
    <Row accessible gap="gap" style={styles.row}>
      <Row fill wrap>
        <Text>{ingredient.name}</Text>
        {measure && (
          <Text variant="small" color="secondary">
            {t(`measures.${measure.unit}`, { amount: formatHalves(measure.count) })}
          </Text>
        )}
        {ingredient.pantry && <Badge color="secondary" label={t('recipe.pantry')} />}
      </Row>
      <Text variant="strong">
        {t('grams', { grams: Math.max(1, Math.round(ingredient.grams)) })}
      </Text>
    </Row>
  );
}

export function Ingredients({ recipe }) {
  const { t } = useTranslation('recipes');
  const asWritten = servingCountOf(recipe);
  const [servings, setServings] = useState(asWritten);
  return (
    <Stack gap="sm">
      <SectionTitle title={t('recipe.ingredients')} style={styles.title}>
        {servingGramsIn(recipe) ? (
          <Row>
            <IconButton
              repeatable
              icon={Minus}
              label={t('recipe.fewer')}
              disabled={servings < 2}
              onPress={() => setServings(servings - 1)}
            />
            <Text variant="strong" aria-live="polite">
              {t('recipe.serves', { count: servings })}
            </Text>
            <IconButton
              repeatable
              icon={Plus}
              label={t('recipe.more')}
              disabled={servings >= MAX_BATCHES * asWritten}
              onPress={() => setServings(servings + 1)}
            />
          </Row>
        ) : (
          <Text variant="strong">{t('recipe.makes', { grams: recipe.cookedGrams })}</Text>
        )}
      </SectionTitle>
      <ListCard>
        {ingredientsFor(recipe, servings).map((ingredient, place) => (
          <Ingredient key={place} ingredient={ingredient} />
        ))}
      </ListCard>
      {recipe.origin !== 'own' && (
        <Text variant="small" color="secondary">
          {t('recipe.seasoning')}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { flexWrap: 'wrap' },
  row: { paddingVertical: 11 },
});
