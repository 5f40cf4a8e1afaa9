import { LinearGradient } from 'expo-linear-gradient';
import { Image, StyleSheet, View } from 'react-native';
import { palettes, useTheme, withAlpha } from '@/shared/theme';
import { ART } from '../art';

const square = (side) => ({ width: side, height: side });

/** Food sits on the dark theme's pastels in both themes: the light theme's inks turn muddy as a tint. */
function useTint(dish) {
  const boost = useTheme().scheme === 'light' ? 2 : 1;
  return (strength) => withAlpha(palettes.dark[ART[dish].tint], strength * boost);
}

/** A dish and its garnish on a soft gradient, as wide as its parent. */
export function RecipeArt({ art: [dish, garnish], height }) {
  const tint = useTint(dish);
  const side = height * 0.68;
  return (
    <LinearGradient
      aria-hidden
      colors={[tint(0.3), tint(0.08)]}
      start={{ x: 0.2, y: 1 }}
      end={{ x: 0.8, y: 0 }}
      style={[styles.centre, { height }]}
    >
      <View style={{ marginRight: side * 0.2 }}>
        <Image source={ART[dish].load()} style={square(side)} />
        <Image
          source={ART[garnish].load()}
          style={[styles.garnish, square(side / 2), { right: -side * 0.4, bottom: -side * 0.12 }]}
        />
      </View>
    </LinearGradient>
  );
}

/** The dish alone, the size of an IconTile. */
export function RecipeTile({ art: [dish] }) {
  const backgroundColor = useTint(dish)(0.16);
  return (
    <View aria-hidden style={[styles.centre, styles.tile, { backgroundColor }]}>
      <Image source={ART[dish].load()} style={square(32)} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  garnish: { position: 'absolute' },
  tile: { ...square(44), borderRadius: 13 },
});
