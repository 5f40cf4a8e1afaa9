import { atClock, clockOf, dateOf } from '@demilune/core/dates';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform, View } from 'react-native';
import { useTheme } from '../theme';
import { useFieldStyles } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

// A day on which no zone changed its clocks, so that every time of day exists on it.
const DATE_WITHOUT_DST = '2024-01-10';

const MODES = {
  date: { instantOf: (date) => atClock(date, '12:00'), read: dateOf, shown: 'D MMM YYYY' },
  time: { instantOf: (clock) => atClock(DATE_WITHOUT_DST, clock), read: clockOf, shown: 'HH:mm' },
};

export function MomentInput({ mode, label, value, onChange }) {
  const frame = useFieldStyles();
  const { colors, scheme } = useTheme();
  const { instantOf, read, shown } = MODES[mode];
  const picker = {
    mode,
    value: new Date(instantOf(value)),
    onValueChange: (_event, picked) => onChange(read(picked)),
  };

  if (Platform.OS === 'android') {
    const text = dayjs(picker.value).format(shown);
    return (
      <Touchable
        label={`${label}, ${text}`}
        onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
        style={frame.box}
      >
        <Text>{text}</Text>
      </Touchable>
    );
  }
  return (
    <View style={frame.box}>
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        display="compact"
        accentColor={colors.accent}
        themeVariant={scheme}
      />
    </View>
  );
}
