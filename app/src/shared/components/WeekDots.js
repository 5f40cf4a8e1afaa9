import { weekdayInitial } from '../copy';
import { DayDot } from './DayDot';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export const WeekdayInitials = ({ dates }) => (
  <Row gap="none" aria-hidden>
    {dates.map((date) => (
      <Stack key={date} fill align="center">
        <Text variant="eyebrow">{weekdayInitial(date)}</Text>
      </Stack>
    ))}
  </Row>
);

/** A few days in a row under their weekdays, marked by `markOf(date)`. */
export const WeekDots = ({ dates, today, markOf }) => (
  <Stack>
    <WeekdayInitials dates={dates} />
    <Row gap="none">
      {dates.map((date) => (
        <DayDot key={date} date={date} mark={markOf(date)} isToday={date === today} />
      ))}
    </Row>
  </Stack>
);
