import { LinearGradient } from 'expo-linear-gradient';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Utensils from 'lucide-react-native/icons/utensils';
import { StyleSheet } from 'react-native';
import { useTheme, withAlpha } from '@/shared/theme';

const LOOKS = {
  breakfast: { Icon: Sunrise, color: 'calories' },
  lunch: { Icon: Sun, color: 'friendly' },
  dinner: { Icon: Moon, color: 'accent' },
  snack: { Icon: Utensils, color: 'cycle' },
};

/** Fills its parent with the time of day, and no food that she might not have eaten. */
export function MealTypeArt({ type }) {
  const { Icon, color } = LOOKS[type];
  const ink = useTheme().colors[color];
  return (
    <LinearGradient colors={[withAlpha(ink, 0.08), withAlpha(ink, 0.24)]} style={styles.fill}>
      <Icon size="44%" color={ink} strokeWidth={1.75} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
