import { weekdayName } from '../copy';
import { space } from '../theme';
import { Chip } from './Chip';
import { Row } from './Stack';

export const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

/** A chip for each day of the week. `selected` and `onPress` use weekday numbers, with 0 for Sunday. */
export function WeekdayChips({ label, selected, onPress }) {
  const days = WEEK_FROM_MONDAY.map((weekday) => (
    <Chip
      key={weekday}
      label={weekdayName(weekday)}
      selected={selected.includes(weekday)}
      onPress={() => onPress(weekday)}
      style={{ paddingHorizontal: space.sm }}
    />
  ));
  return (
    <Row wrap gap="xs" role="group" aria-label={label}>
      {days.slice(0, -2)}
      {/* The weekend wraps as one, so that Sunday is never alone on a line. */}
      <Row gap="xs">{days.slice(-2)}</Row>
    </Row>
  );
}
