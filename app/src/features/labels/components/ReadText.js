import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { useTheme, withAlpha } from '@/shared/theme';
import { RISK_COLORS } from '../looks';
import { highlight } from '../scans';

const AIRY = { lineHeight: 26 };

/** The list as it was read, with each finding marked in the colour of its risk. */
export function ReadText({ text, findings }) {
  const { colors } = useTheme();
  // A pack's line ends are not this screen's. Only where there are no commas do they part the list.
  const flowing = text.includes(',') ? text.replaceAll('\n', ' ') : text;
  return (
    <Card>
      <Text selectable color="secondary" style={AIRY}>
        {highlight(flowing, findings).map((run, place) => {
          const color = RISK_COLORS[run.risk];
          if (!color) return run.text;
          const mark = { backgroundColor: withAlpha(colors[color]), borderRadius: 6 };
          return (
            <Text key={place} variant="strong" color={color} style={[AIRY, mark]}>
              {`\u202F${run.text}\u202F`}
            </Text>
          );
        })}
      </Text>
    </Card>
  );
}
