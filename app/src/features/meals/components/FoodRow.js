import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/shared/components/IconButton';
import { IconTile } from '@/shared/components/IconTile';
import { ListRow } from '@/shared/components/ListRow';
import { Row } from '@/shared/components/Stack';
import { themedStyles } from '@/shared/theme';
import { useShowsKcal } from '../hooks/useShowsKcal';
import { portionAndWeightOf, dotted, kcalOf, namesOf, sourceOf } from '../wording';
import { spokenDoubts } from './Doubts';
import { Verdicts, verdictsOf } from './Verdicts';

/** A food or a whole meal to add, with an optional `aside` button. */
export function FoodRow({ items, ownFoods, aside, onPress }) {
  const { t } = useTranslation('meals');
  const styles = useStyles();
  const showsKcal = useShowsKcal();
  const name = namesOf(items);
  const detail = dotted(
    portionAndWeightOf(items),
    showsKcal && kcalOf(items),
    ...items.flatMap(spokenDoubts),
    sourceOf(items),
  );
  const verdicts = verdictsOf(items, ownFoods);
  return (
    <Row gap="none" style={styles.line}>
      <ListRow
        label={t('picker.add', {
          name,
          detail: dotted(detail, ...verdicts.map(({ text }) => text)),
        })}
        leading={<IconTile icon={Plus} size={34} />}
        title={name}
        detail={detail}
        trailing={false}
        onPress={onPress}
        style={styles.food}
      >
        <Verdicts verdicts={verdicts} />
      </ListRow>
      {aside && <IconButton plain {...aside} />}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { borderBottomWidth: 1, borderBottomColor: colors.border },
  food: { flex: 1 },
}));
