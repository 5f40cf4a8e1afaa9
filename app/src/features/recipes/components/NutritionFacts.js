import { useTranslation } from 'react-i18next';
import { useShowsKcal } from '@/features/meals';
import { Card } from '@/shared/components/Card';
import { NutrientStats } from '@/shared/components/NutrientStats';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { servingGramsIn } from '../format';

export function NutritionFacts({ recipe }) {
  const { t } = useTranslation('recipes');
  const grams = servingGramsIn(recipe);
  const basis = recipe.cookedGrams ? (grams ? 'perWeighedServing' : 'per100g') : 'perServing';
  return (
    <Card gap="sm">
      <SectionTitle title={t(`recipe.${basis}`, { grams })} />
      <NutrientStats figures={recipe} showsKcal={useShowsKcal()} />
    </Card>
  );
}
