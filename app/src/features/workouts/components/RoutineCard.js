import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/shared/components/Card';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { space } from '@/shared/theme';
import { COVER_MOVES } from '../covers';
import { MoveStill } from './MoveStill';

export function RoutineCard({ routine: { id, title, minutes, effort } }) {
  const { t } = useTranslation('workouts');
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Routine', { routineId: id })} style={styles.card}>
      <MoveStill moveId={COVER_MOVES[id]} />
      <Stack style={styles.words}>
        <Text variant="strong" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Text variant="small" color="secondary" maxFontSizeMultiplier={1.5}>
          {`${t('minutes', { minutes })} · ${t(`efforts.${effort}`)}`}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '48.3%', padding: 0, gap: 0 },
  words: { padding: space.gap },
});
