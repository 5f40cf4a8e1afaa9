import { useSyncExternalStore } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '@/features/account';
import { Text } from '@/shared/components/Text';
import { navigationRef } from '@/shared/navigationRef';
import { useTheme } from '@/shared/theme';
import { useStandIns } from './useStandIns.js';

const watchRoute = (listener) => navigationRef.addListener('state', listener);

function showsMealPhoto() {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return route?.name === 'MealCamera' || route?.params?.fromPhoto === true;
}

/** Says where the test logins are, and that a meal result is made up while no model is set. */
export function StandInBanner() {
  const uid = useSession((session) => session.uid);
  const atMealPhoto = useSyncExternalStore(watchRoute, showsMealPhoto);
  if (!uid) return <Banner text="Test logins and the inbox are in the tab at the left edge." />;
  return atMealPhoto ? <ModelBanner uid={uid} /> : null;
}

function ModelBanner({ uid }) {
  const [switches] = useStandIns(`/switches/${uid}`);
  if (!switches || switches.realModel) return null;
  return <Banner text="Meal results come from a stand-in that does not look at the photo." />;
}

function Banner({ text }) {
  const { colors } = useTheme();
  const look = {
    marginTop: useSafeAreaInsets().top,
    backgroundColor: colors.caution,
    fontSize: 11,
    lineHeight: 16,
    pointerEvents: 'none',
  };
  return (
    <Text variant="smallStrong" color="onAccent" align="center" style={look}>
      {text}
    </Text>
  );
}
