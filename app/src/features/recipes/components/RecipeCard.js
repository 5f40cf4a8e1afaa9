import Heart from 'lucide-react-native/icons/heart';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FoodPicture } from '@/features/plates';
import { Card } from '@/shared/components/Card';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { radius, space, useTheme } from '@/shared/theme';
import { useToday } from '@/storage';
import { formatFacts } from '../format';
import { useOpenRecipe } from '../hooks/useOpenRecipe';

export const RecipeCard = memo(function RecipeCard({ recipe, favourite }) {
  const { t } = useTranslation('recipes');
  const { colors } = useTheme();
  const open = useOpenRecipe();
  const hideNumbers = useToday((today) => today.profile.hideNumbers);
  return (
    <Card testID="recipe-card" onPress={() => open(recipe)} style={styles.card}>
      <FoodPicture recipe={recipe} style={styles.picture} />
      {favourite && (
        <View style={[styles.heart, { backgroundColor: colors.card }]}>
          <Heart size={16} color={colors.cycle} fill={colors.cycle} />
        </View>
      )}
      <Stack style={styles.words}>
        <Text variant="strong" numberOfLines={3} maxFontSizeMultiplier={1.5}>
          {recipe.title}
        </Text>
        <Text variant="small" color="secondary" maxFontSizeMultiplier={1.5}>
          {formatFacts(recipe, hideNumbers)}
        </Text>
        {recipe.origin !== 'library' && (
          <Text variant="smallStrong" color="accent" maxFontSizeMultiplier={1.5}>
            {t(`origins.${recipe.origin}`)}
          </Text>
        )}
      </Stack>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0, margin: space.gap / 2 },
  picture: { aspectRatio: 10 / 7 },
  heart: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    padding: 6,
    borderRadius: radius.round,
  },
  words: { gap: 2, padding: space.gap },
});
