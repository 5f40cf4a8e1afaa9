import { clockOf, dateOf, HOUR, instantOf } from '@demilune/core/dates';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/shared/components/Card';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { WEEK_FROM_MONDAY } from '@/shared/components/WeekdayChips';
import { formatDay, weekdayName } from '@/shared/copy';
import { space, themedStyles, useTheme } from '@/shared/theme';
import { useToday } from '@/storage';
import { useCountsHours } from '../hooks/useCountsHours';
import { useNextLowDay } from '../hooks/useNextLowDay';
import { openFastEditor } from '../timeSheets';
import { formatMoment } from '../wording';

/** The two facts under the ring: the ends of her fast or of her window, or else her low days. */
export function FactsCard() {
  const { t } = useTranslation('fasting');
  const today = useToday(({ date }) => date);
  const { state, openFast, targetHours, window } = useToday(({ fasting }) => fasting);
  const countsHours = useCountsHours();
  const at = (instant) => ({ value: clockOf(instant), detail: formatDay(dateOf(instant), today) });

  if (openFast) {
    const start = instantOf(openFast.start);
    return (
      <Pair>
        <Fact
          title={t('facts.started')}
          label={t('facts.changeStart', { moment: formatMoment(start, today) })}
          onPress={() => openFastEditor(openFast)}
          {...at(start)}
        />
        <Fact title={t('facts.goal')} {...at(start + targetHours * HOUR)} />
      </Pair>
    );
  }
  if (!window) return countsHours ? null : <LowDayFacts />;
  return (
    <Pair>
      <Fact
        title={t(state === 'window_closed' ? 'facts.opens' : 'facts.opened')}
        {...at(window.opensAt)}
      />
      <Fact title={t('facts.closes')} {...at(window.closesAt)} />
    </Pair>
  );
}

function LowDayFacts() {
  const { t } = useTranslation('fasting');
  const { lowDays } = useToday((today) => today.settingsPlan);
  const [first, second] = WEEK_FROM_MONDAY.filter((day) => lowDays.includes(day)).map(weekdayName);
  return (
    <Pair>
      <Fact title={t('facts.lowDays')} value={t('facts.pair', { first, second })} />
      <Fact title={t('facts.nextLowDay')} value={useNextLowDay()} />
    </Pair>
  );
}

function Pair({ children: [first, second] }) {
  const styles = useStyles();
  return (
    <Card gap="sm" style={styles.pair}>
      {first}
      <View style={styles.divider} />
      {second}
    </Card>
  );
}

function Fact({ title, value, detail, ...press }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Surface = press.onPress ? Touchable : View;
  return (
    <Surface accessible style={styles.fact} {...press}>
      <Text variant="eyebrow" align="center" maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      <Row gap="xs">
        <Text variant="heading" align="center" maxFontSizeMultiplier={1.4}>
          {value}
        </Text>
        {press.onPress && <Pencil size={14} color={colors.accent} />}
      </Row>
      {detail ? (
        <Text variant="small" color="secondary" align="center" maxFontSizeMultiplier={1.5}>
          {detail}
        </Text>
      ) : null}
    </Surface>
  );
}

const useStyles = themedStyles((colors) => ({
  pair: { flexDirection: 'row', padding: space.gap },
  fact: { flex: 1, alignItems: 'center' },
  divider: { width: 1, backgroundColor: colors.border },
}));
