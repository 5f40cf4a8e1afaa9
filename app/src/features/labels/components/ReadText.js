import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { useTheme, withAlpha } from '@/shared/theme';
import { highlight } from '../highlight';
import { RISK_COLORS } from '../looks';

const LOOSE_LINES = { lineHeight: 26 };
const UNKNOWN = { textDecorationLine: 'underline', textDecorationStyle: 'dotted' };

/** The list as it was read, with each finding marked in the colour of its risk. */
export function ReadText({ text, judged }) {
  const { colors } = useTheme();
  // A pack's line ends are not this screen's, but those of one ingredient a line part the list.
  const flowing = /[,…]\s*\n|\n…/.test(text) ? text.replaceAll('\n', ' ') : text;
  return (
    <Card>
      <Text selectable color="secondary" style={LOOSE_LINES}>
        {highlight(flowing, judged).map((run, place) => {
          if (run.risk === 'unknown')
            return (
              <Text key={place} color="secondary" style={[LOOSE_LINES, UNKNOWN]}>
                {run.text}
              </Text>
            );
          const color = RISK_COLORS[run.risk];
          if (!color) return run.text;
          const mark = { backgroundColor: withAlpha(colors[color]), borderRadius: 6 };
          return (
            <Text key={place} variant="strong" color={color} style={[LOOSE_LINES, mark]}>
              {`\u202F${run.text}\u202F`}
            </Text>
          );
        })}
      </Text>
    </Card>
  );
}
