import { CheckInsScreen } from './screens/CheckInsScreen';
import { PlayerScreen } from './screens/PlayerScreen';
import { RoutineScreen } from './screens/RoutineScreen';

export const workoutRoutes = {
  Routine: () => RoutineScreen,
  Player: () => PlayerScreen,
  CheckIns: () => CheckInsScreen,
};
