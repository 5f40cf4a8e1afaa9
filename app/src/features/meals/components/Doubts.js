import { isDoubtful } from '@demilune/core/meals';
import { t } from 'i18next';
import { Badge } from '@/shared/components/Badge';

const COLORS = { food: 'caution', weight: 'caution', amount: 'accent', usual: 'friendly' };

// The AI says only that it is unsure, which is nearly always about the amount.
const doubtsOf = (item) => item.doubts ?? (isDoubtful(item) ? ['amount'] : []);

const labelOf = (doubt) => t(`meals:doubts.${doubt}`);

export const spokenDoubts = (item) => doubtsOf(item).map(labelOf);

/** A badge for each thing about an item that was guessed. */
export const Doubts = ({ item }) =>
  doubtsOf(item).map((doubt) => <Badge key={doubt} label={labelOf(doubt)} color={COLORS[doubt]} />);
