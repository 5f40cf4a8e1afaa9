import { addDays, clockOfStamp, datesBetween } from '@demilune/core/dates';
import { weekAround } from '@demilune/core/meals';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '@/shared/components/BarChart';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ListCard } from '@/shared/components/ListRow';
import { Loaded } from '@/shared/components/Loaded';
import { PagerHeader } from '@/shared/components/PagerHeader';
import { Ring } from '@/shared/components/Ring';
import { RowWithAction } from '@/shared/components/RowWithAction';
import { Screen } from '@/shared/components/Screen';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Text } from '@/shared/components/Text';
import { formatDay, formatNumber, formatShortDate, weekdayInitial } from '@/shared/copy';
import { removeWithUndo } from '@/shared/overlays';
import { useRecords, useToday } from '@/storage';
import { totalMl } from '../entries';
import { openDrinkSheet, openWaterSheet } from '../sheets';

export function WaterScreen({ navigation }) {
  const { t } = useTranslation('body');
  const today = useToday(({ date }) => date);
  const goal = useToday(({ profile }) => profile.waterGoalMl);
  const [pastDate, setPastDate] = useState(null);
  const day = pastDate ?? today;
  const { from, to } = weekAround(day, today);
  const week = useRecords('water', { from, to });
  const drinksOn = (date) => week.records.filter((drink) => drink.date === date);
  const bars = datesBetween(from, to).map((date) => {
    const value = totalMl(drinksOn(date));
    return {
      key: date,
      label: weekdayInitial(date),
      value,
      dimmed: date !== day,
      spoken: `${formatDay(date, today)}, ${t('water.amount', { ml: value })}`,
    };
  });
  const ml = totalMl(drinksOn(day));
  const turn = (days) => setPastDate(addDays(day, days) < today ? addDays(day, days) : null);
  return (
    <Screen
      title={t('water.title')}
      footer={<Button label={t('water.add')} onPress={() => openWaterSheet({ date: pastDate })} />}
    >
      <PagerHeader
        previousLabel={t('water.previous')}
        nextLabel={t('water.next')}
        isLast={!pastDate}
        onTurn={turn}
      >
        <Text variant="heading" aria-live="polite">
          {formatDay(day, today)}
        </Text>
      </PagerHeader>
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
            title={
              to === today ? t('water.week') : t('water.weekTo', { date: formatShortDate(to) })
            }
            action={{ label: t('water.goal'), onPress: () => navigation.navigate('Goals') }}
          />
          <BarChart bars={bars} color="water" goal={goal} />
        </Card>
        <SectionTitle title={t(ml > 0 ? 'water.drinks' : 'water.none')} />
        {ml > 0 && (
          <ListCard>
            {drinksOn(day)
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
  const remove = () => removeWithUndo('water', drink, t('drink.removed'));
  return (
    <RowWithAction
      title={t('water.amount', facts)}
      detail={facts.clock}
      onPress={() => openDrinkSheet({ record: drink })}
      action={{ icon: Trash, label: t('water.remove', facts), onPress: remove }}
    />
  );
}
