import Heart from 'lucide-react-native/icons/heart';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/shared/components/Card';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { space, useTheme } from '@/shared/theme';
import { useToday } from '@/storage';
import { formatFacts } from '../format';
import { useOpenRecipe } from '../hooks/useOpenRecipe';
import { RecipeArt } from './RecipeArt';

export const RecipeCard = memo(function RecipeCard({ recipe, favourite }) {
  const { t } = useTranslation('recipes');
  const { colors } = useTheme();
  const open = useOpenRecipe();
  const hideNumbers = useToday((today) => today.profile.hideNumbers);
  return (
    <Card testID="recipe-card" onPress={() => open(recipe)} style={styles.card}>
      <RecipeArt art={recipe.art} height={116} />
      {favourite && (
        <View style={styles.heart}>
          <Heart size={18} color={colors.cycle} fill={colors.cycle} />
        </View>
      )}
      <Stack style={styles.words}>
        <Text variant="strong" numberOfLines={3} maxFontSizeMultiplier={1.5}>
          {recipe.title}
        </Text>
        <Text variant="small" color="secondary" maxFontSizeMultiplier={1.5}>
          {formatFacts(recipe, hideNumbers)}
        </Text>
        {recipe.origin === 'ai' && (
          <Text variant="smallStrong" color="accent" maxFontSizeMultiplier={1.5}>
            {t('own')}
          </Text>
        )}
      </Stack>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0, margin: space.gap / 2 },
  heart: { position: 'absolute', top: space.gap, right: space.gap },
  words: { gap: 2, padding: space.gap },
});
