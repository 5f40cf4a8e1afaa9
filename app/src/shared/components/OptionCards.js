import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { themedStyles, useTheme, withAlpha } from '../theme';
import { Card } from './Card';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** One choice among `options` that each need a line of explanation: `{ value, label, detail }`. */
export function OptionCards({ label, options, value, onChange }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Stack gap="sm" role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const selected = option.value === value;
        const Mark = selected ? CircleCheck : Circle;
        return (
          <Card
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={selected && styles.selected}
          >
            <Row gap="gap">
              <Stack fill>
                <Text variant="heading">{option.label}</Text>
                {option.detail ? (
                  <Text variant="small" color="secondary">
                    {option.detail}
                  </Text>
                ) : null}
              </Stack>
              <Mark size={22} color={selected ? colors.accent : colors.faint} />
            </Row>
          </Card>
        );
      })}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  selected: { borderColor: colors.accent, backgroundColor: withAlpha(colors.accent, 0.08) },
}));
