import { isOwnItem } from '@demilune/core/meals';
import { t } from 'i18next';
import { Text } from '@/shared/components/Text';
import { VERDICT_COLORS } from '@/shared/theme';
import { useOwnFoods } from '../hooks/useOwnFoods';

/** The `{ text, color }` of the verdict on each of these items that came from an ingredient scan. */
export const verdictsOf = (items, ownFoods) =>
  ownFoods
    .filter(({ id, verdict }) => verdict && items.some(({ foodId }) => foodId === id))
    .map(({ name, verdict }) => ({
      text: (items.length > 1 ? `${name}: ` : '') + t(`labels:verdicts.${verdict}`),
      color: VERDICT_COLORS[verdict],
    }));

export const useVerdicts = (items) => verdictsOf(items, useOwnFoods(items.some(isOwnItem)).records);

/** `muted` is for what she has already eaten, where a warning colour would only reproach her. */
export const Verdicts = ({ verdicts, muted }) =>
  verdicts.map(({ text, color }, at) => (
    <Text key={at} variant="smallStrong" color={muted ? 'secondary' : color}>
      {text}
    </Text>
  ));
