import { servingCountOf } from '@demilune/core/meals';
import { dietOf, isHighProtein } from '@demilune/core/recipes';
import { suitsDiet } from '@demilune/core/recipes/menu';
import { useKeepAwake } from 'expo-keep-awake';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { FoodPicture } from '@/features/plates';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { radius, space, themedStyles, withAlpha } from '@/shared/theme';
import { useToday } from '@/storage';
import { Ingredients } from './Ingredients';
import { NutritionFacts } from './NutritionFacts';

function Method({ steps }) {
  const { t } = useTranslation('recipes');
  const styles = useStyles();
  return (
    <Card gap="md">
      <SectionTitle title={t('recipe.method')} />
      {steps.map((step, place) => (
        <Row key={place} accessible gap="gap" align="flex-start">
          <Stack align="center" justify="center" style={styles.number}>
            <Text variant="smallStrong" color="accent" maxFontSizeMultiplier={1.3}>
              {place + 1}
            </Text>
          </Stack>
          <Text style={styles.step}>{step}</Text>
        </Row>
      ))}
    </Card>
  );
}

/** A whole recipe, from the library, saved by her or just drafted. Children go under its name. */
export function RecipeDetails({ recipe, children }) {
  const { t } = useTranslation('recipes');
  const styles = useStyles();
  const fitsDiet = useToday((today) => suitsDiet(recipe, today.profile.exclusions));
  const diet = dietOf(recipe);
  const isOwn = recipe.origin !== 'library';
  const byAi = recipe.origin === 'ai';
  // She reads it with her hands in the cooking.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <>
      <Card style={styles.hero}>
        <FoodPicture recipe={recipe} style={styles.picture} />
      </Card>
      <Stack gap="xs">
        <Text variant="title" role="heading">
          {recipe.title}
        </Text>
        {recipe.blurb ? <Text color="secondary">{recipe.blurb}</Text> : null}
        <Row wrap style={styles.badges}>
          <Badge color="calories" label={t(`mealTypes.${recipe.mealType}`)} />
          {recipe.minutes && (
            <Badge color="water" label={t('duration.minutes', { minutes: recipe.minutes })} />
          )}
          {isOwn && <Badge label={t(`origins.${recipe.origin}`)} />}
          {!isOwn && diet && <Badge color="friendly" label={t(`recipe.${diet}`)} />}
          {isHighProtein(recipe) && <Badge color="friendly" label={t('highProtein')} />}
          {recipe.overnight && <Badge label={t('recipe.overnight')} />}
        </Row>
      </Stack>
      {!fitsDiet && <Notice color="caution" text={t('recipe.offDiet')} />}
      {children}
      <NutritionFacts recipe={recipe} />
      <Ingredients key={servingCountOf(recipe)} recipe={recipe} />
      {recipe.steps.length > 0 && <Method steps={recipe.steps} />}
      {byAi && <Notice icon={Sparkles} text={`${t('recipe.byAi')} ${t('notMedicalAdvice')}`} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  hero: { padding: 0 },
  picture: { aspectRatio: 3 / 2 },
  badges: { marginTop: space.xs },
  number: {
    width: 26,
    height: 26,
    borderRadius: radius.round,
    backgroundColor: withAlpha(colors.accent),
  },
  step: { flex: 1, paddingTop: 2 },
}));
