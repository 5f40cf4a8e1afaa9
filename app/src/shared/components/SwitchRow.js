import { Switch } from '@gluestack-ui/themed/build/components/Switch';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { ListRow } from './ListRow';

/** A setting that is on or off. The whole row is the control, which makes it easy to hit. */
export function SwitchRow({ value, onChange, ...row }) {
  const { colors } = useTheme();
  const toggle = (
    <View aria-hidden inert style={styles.untouchable}>
      <Switch
        value={Boolean(value)}
        trackColor={{ false: colors.faint, true: colors.accent }}
        ios_backgroundColor={colors.faint}
        thumbColor={colors.thumb}
        activeThumbColor={colors.thumb}
      />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={toggle}
      {...row}
    />
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
