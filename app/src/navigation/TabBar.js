import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Moon from 'lucide-react-native/icons/moon';
import Utensils from 'lucide-react-native/icons/utensils';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { space, themedStyles, useTheme } from '@/shared/theme';

const ICONS = { Home: House, Fasting: Moon, Recipes: Utensils, Workouts: Dumbbell, Body: Heart };

const Tab = memo(function Tab({ name, selected, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const Icon = ICONS[name];
  return (
    <Touchable role="tab" aria-selected={selected} onPress={() => onOpen(name)} style={styles.tab}>
      <Icon size={23} color={selected ? colors.accent : colors.secondary} />
      <Text
        variant="eyebrow"
        color={selected ? 'text' : 'secondary'}
        maxFontSizeMultiplier={1}
        style={styles.label}
      >
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ name }, index) => (
        <Tab key={name} name={name} selected={index === state.index} onOpen={navigation.navigate} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, height: 64, alignItems: 'center', justifyContent: 'center', gap: space.xs },
  label: { fontSize: 10, letterSpacing: 0.3 },
}));
