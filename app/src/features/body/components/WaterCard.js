import { useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { Loaded } from '@/shared/components/Loaded';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Row } from '@/shared/components/Stack';
import { Touchable } from '@/shared/components/Touchable';
import { removeWithUndo } from '@/shared/overlays';
import { size, space } from '@/shared/theme';
import { useRecords, useToday } from '@/storage';
import { addWater, CUP_ML, totalMl } from '../entries';
import { Cups } from './Cups';

export function WaterCard() {
  const { t } = useTranslation('body');
  const navigation = useNavigation();
  const date = useToday((today) => today.date);
  const goal = useToday((today) => today.profile.waterGoalMl);
  const drinks = useRecords('water', { from: date, to: date });
  const ml = totalMl(drinks.records);
  const takeBack = () => removeWithUndo('water', drinks.records.at(-1), t('drink.removed'));
  return (
    <Card gap="sm" style={styles.card}>
      <SectionTitle
        title={t('water.title')}
        action={{
          label: t('water.total', { ml, goal }),
          onPress: () => navigation.navigate('Water'),
        }}
      />
      <Loaded from={drinks}>
        <Row>
          <Touchable
            repeatable
            label={t('water.addCup')}
            onPress={() => addWater(CUP_ML)}
            style={styles.cups}
          >
            <Cups ml={ml} goalMl={goal} />
          </Touchable>
          {ml > 0 && (
            <IconButton
              plain
              icon={Undo2}
              label={t('water.takeBack')}
              onPress={takeBack}
              style={styles.takeBack}
            />
          )}
        </Row>
      </Loaded>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.sm },
  cups: { flex: 1, minHeight: size.touch, justifyContent: 'center' },
  takeBack: { marginRight: -space.gap },
});
