import { addDays, clockOfStamp, datesBetween } from '@demilune/core/dates';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { BarChart } from '@/shared/components/BarChart';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { ListCard, ListRow } from '@/shared/components/ListRow';
import { Loaded } from '@/shared/components/Loaded';
import { Ring } from '@/shared/components/Ring';
import { Screen } from '@/shared/components/Screen';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Text } from '@/shared/components/Text';
import { formatDay, formatNumber, weekdayInitial } from '@/shared/copy';
import { removeWithUndo } from '@/shared/overlays';
import { useRecords, useToday } from '@/storage';
import { totalMl } from '../entries';
import { openWaterSheet } from '../sheets';

export function WaterScreen({ navigation }) {
  const { t } = useTranslation('body');
  const today = useToday(({ date }) => date);
  const goal = useToday(({ profile }) => profile.waterGoalMl);
  const week = useRecords('water', { from: addDays(today, -6), to: today });
  const drinksOn = (date) => week.records.filter((drink) => drink.date === date);
  const bars = datesBetween(addDays(today, -6), today).map((date) => {
    const value = totalMl(drinksOn(date));
    return {
      key: date,
      label: weekdayInitial(date),
      value,
      spoken: `${formatDay(date, today)}, ${t('water.amount', { ml: value })}`,
    };
  });
  const ml = bars.at(-1).value;
  return (
    <Screen
      title={t('water.title')}
      footer={<Button label={t('water.add')} onPress={openWaterSheet} />}
    >
      <Loaded from={week}>
        <Card glow="water" style={{ alignItems: 'center' }}>
          <Ring
            size={168}
            color="water"
            progress={ml / goal}
            label={t('water.total', { ml, goal })}
          >
            <Text variant="display">{formatNumber(ml)}</Text>
            <Text variant="small" color="secondary" maxFontSizeMultiplier={1.2}>
              {t('water.ofGoal', { goal })}
            </Text>
          </Ring>
        </Card>
        <Card>
          <SectionTitle
            title={t('water.week')}
            action={{ label: t('water.goal'), onPress: () => navigation.navigate('Goals') }}
          />
          <BarChart bars={bars} color="water" goal={goal} />
        </Card>
        <SectionTitle title={t(ml > 0 ? 'days.today' : 'water.none')} />
        {ml > 0 && (
          <ListCard>
            {drinksOn(today)
              .reverse()
              .map((drink) => (
                <DrinkRow key={drink.id} drink={drink} />
              ))}
          </ListCard>
        )}
      </Loaded>
    </Screen>
  );
}

function DrinkRow({ drink }) {
  const { t } = useTranslation('body');
  const facts = { ml: drink.ml, clock: clockOfStamp(drink.at) };
  const remove = () => removeWithUndo('water', drink, t('water.removed'));
  return (
    <ListRow
      title={t('water.amount', facts)}
      detail={facts.clock}
      trailing={<IconButton plain icon={Trash} label={t('water.remove', facts)} onPress={remove} />}
    />
  );
}
