import { estimateKcal, routineById } from '@demilune/core/workouts';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/shared/components/Badge';
import { Button } from '@/shared/components/Button';
import { ListCard } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { SourcesLink } from '@/shared/components/SourcesLink';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { confirm } from '@/shared/overlays';
import { radius } from '@/shared/theme';
import { useToday } from '@/storage';
import { MoveStill } from '../components/MoveStill';
import { StepRow } from '../components/StepRow';
import { WorkoutStats } from '../components/WorkoutStats';
import { COVER_MOVES } from '../covers';
import { currentWorkout, startWorkout } from '../currentWorkout';

const SHOWN_TAGS = ['quiet', 'standing', 'desk', 'period'];

export function RoutineScreen({ route, navigation }) {
  const { t } = useTranslation('workouts');
  const kg = useToday((today) => today.kg);
  const routine = routineById(route.params.routineId);
  const moves = routine.steps.filter((step) => !step.rest);

  const mayReplace = ({ title }) =>
    confirm({
      title: t('routine.replaceTitle'),
      body: t('routine.replaceBody', { title }),
      confirmLabel: t('routine.start'),
    });

  async function start() {
    const unfinished = routineById(currentWorkout.get()?.routineId);
    if (unfinished && !(await mayReplace(unfinished))) return;
    await startWorkout(routine);
    navigation.replace('Player');
  }

  return (
    <Screen
      title={t('routine.title')}
      footer={<Button icon={Play} label={t('routine.start')} onPress={start} />}
    >
      <MoveStill moveId={COVER_MOVES[routine.id]} style={{ borderRadius: radius.lg }} />
      <Stack gap="xs">
        <Text variant="title" role="heading">
          {routine.title}
        </Text>
        <Text color="secondary">{routine.blurb}</Text>
      </Stack>
      <Row wrap>
        <Badge label={t(`efforts.${routine.effort}`)} />
        {SHOWN_TAGS.filter((tag) => routine.tags.includes(tag)).map((tag) => (
          <Badge key={tag} color="friendly" label={t(`tags.${tag}`)} />
        ))}
      </Row>
      <WorkoutStats
        minutes={routine.minutes}
        moves={new Set(moves.map(({ moveId }) => moveId)).size}
        estKcal={estimateKcal(routine, kg)}
      />
      <SectionTitle
        title={t(moves.length < routine.steps.length ? 'routine.stepsWithRests' : 'routine.steps')}
      />
      <ListCard>
        {moves.map((step, place) => (
          <StepRow key={place} step={step} />
        ))}
      </ListCard>
      <SourcesLink topic="exercise" />
    </Screen>
  );
}
