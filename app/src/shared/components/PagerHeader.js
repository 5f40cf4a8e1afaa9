import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { IconButton } from './IconButton';
import { Row } from './Stack';

/** A page's title between two arrows, which call `onTurn` with −1 or 1. */
export function PagerHeader({ previousLabel, nextLabel, isLast, onTurn, children }) {
  return (
    <Row spread>
      <IconButton
        plain
        repeatable
        icon={ChevronLeft}
        label={previousLabel}
        onPress={() => onTurn(-1)}
      />
      {children}
      <IconButton
        plain
        repeatable
        icon={ChevronRight}
        label={nextLabel}
        disabled={isLast}
        onPress={() => onTurn(1)}
      />
    </Row>
  );
}
