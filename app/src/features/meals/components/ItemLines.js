import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { space } from '@/shared/theme';
import { useShowsKcal } from '../hooks/useShowsKcal';
import { portionAndWeightOf, dotted, kcalOf, sourceOf } from '../wording';
import { Doubts } from './Doubts';

/** Foods that she has not added yet: each with its portion, what it was counted as, and its doubts. */
export function ItemLines({ items }) {
  const showsKcal = useShowsKcal();
  return items.map((item, at) => (
    <Stack key={at} accessible>
      <Row wrap style={{ rowGap: space.xs }}>
        <Text variant="strong">{item.name}</Text>
        <Doubts item={item} />
      </Row>
      <Text variant="small" color="secondary">
        {dotted(portionAndWeightOf([item]), showsKcal && kcalOf([item]))}
        {sourceOf([item]) && `\n${sourceOf([item])}`}
      </Text>
    </Stack>
  ));
}
