import { filterRecipes, rankByChips, RECIPES } from '@demilune/core/recipes';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FoodPicture } from '@/features/plates';
import { ListCard, ListRow } from '@/shared/components/ListRow';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Text } from '@/shared/components/Text';
import { space } from '@/shared/theme';
import { useOpenRecipe } from '../hooks/useOpenRecipe';

const MAX_MATCHES = 5;

/** The library recipes that use most of her chips. They need neither a connection nor an AI use. */
export const LibraryMatches = memo(function LibraryMatches({ chips, exclusions }) {
  const { t } = useTranslation('recipes');
  const open = useOpenRecipe();
  const matches = rankByChips(filterRecipes(RECIPES, { exclusions }), chips).slice(0, MAX_MATCHES);
  return (
    <>
      <SectionTitle title={t('fridge.matches')} style={{ marginTop: space.sm }} />
      {matches.length === 0 ? (
        <Text color="secondary">{t('fridge.noMatches')}</Text>
      ) : (
        <ListCard>
          {matches.map(({ recipe, used }) => (
            <ListRow
              key={recipe.id}
              leading={<FoodPicture recipe={recipe} size={52} />}
              title={recipe.title}
              detail={t('fridge.uses', { chips: used.join(', '), minutes: recipe.minutes })}
              onPress={() => open(recipe)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
});
