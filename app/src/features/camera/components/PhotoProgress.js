import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { stopWaiting } from '@/features/ai';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Photo } from '@/shared/components/Photo';
import { Screen } from '@/shared/components/Screen';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useBackButton } from '@/shared/hooks/useBackButton';
import { radius, space, useTheme, withAlpha } from '@/shared/theme';

const SWEEP_MS = 2200;
const BEAM_HEIGHT = 140;
const SLOW_NOTICE_AFTER_MS = 8000;

/**
 * The photo of an AI `request` with a beam passing over it. Her wait ends as 'manual' by the button
 * with `manualLabel`, and as 'cancelled' by Cancel or by leaving.
 */
export function PhotoProgress({ request, ...words }) {
  // Nothing is being read while she is asked for consent or payment.
  return request && request.status !== 'asking' ? (
    <Progress {...request} {...words} />
  ) : (
    <Screen bare />
  );
}

function Progress({ id, photo, message, manualLabel }) {
  const { t } = useTranslation('camera');
  const { colors } = useTheme();
  const [long, setLong] = useState(false);
  const cancel = useCallback(() => stopWaiting(id, 'cancelled'), [id]);
  useBackButton(cancel, useIsFocused());
  useEffect(() => cancel, [cancel]);
  useEffect(() => {
    const timer = setTimeout(() => setLong(true), SLOW_NOTICE_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Screen
      bare
      scrolls={false}
      footer={
        <>
          <Button
            kind="secondary"
            icon={Keyboard}
            label={manualLabel}
            onPress={() => stopWaiting(id, 'manual')}
          />
          <Button small kind="quiet" label={t('actions.cancel')} onPress={cancel} />
        </>
      }
    >
      <View style={styles.stage}>
        <Photo whole photo={photo} label={t('yourPhoto')} style={StyleSheet.absoluteFill} />
        <Beam color={colors.accent} />
        <Card role="status" aria-live="polite" style={styles.status}>
          <Row gap="gap">
            <ActivityIndicator aria-hidden color={colors.accent} />
            <Stack fill>
              <Text variant="heading" role="heading">
                {message}
              </Text>
              <Text variant="small" color="secondary">
                {t(long ? 'patience.longer' : 'patience.usual')}
              </Text>
            </Stack>
          </Row>
        </Card>
      </View>
    </Screen>
  );
}

function Beam({ color }) {
  const travel = useSharedValue(0);
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withRepeat(withTiming(1, { duration: SWEEP_MS }), -1)), [progress]);
  const sweep = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * travel.get() - BEAM_HEIGHT }],
  }));
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => travel.set(nativeEvent.layout.height + BEAM_HEIGHT)}
    >
      <Animated.View style={sweep}>
        <LinearGradient
          colors={[withAlpha(color, 0), withAlpha(color, 0.45)]}
          style={[styles.beam, { borderColor: color }]}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    justifyContent: 'flex-end',
    margin: space.md,
    marginBottom: space.sm,
    borderRadius: radius.xl,
    overflow: 'hidden',
  },
  status: { margin: space.gap },
  beam: { height: BEAM_HEIGHT, borderBottomWidth: 2 },
});
