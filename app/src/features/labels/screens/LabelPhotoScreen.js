import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { IconButton } from '@/shared/components/IconButton';
import { Photo } from '@/shared/components/Photo';
import { Screen } from '@/shared/components/Screen';
import { Row } from '@/shared/components/Stack';

const MAX_ZOOM = 4;

/** Keeps an offset small enough that a photo, enlarged by `scale`, still fills a stage of `length`. */
function withinStage(offset, length, scale) {
  'worklet';
  const slack = (length * (1 - 1 / scale)) / 2;
  return clamp(offset, -slack, slack);
}

/** The label's photo, to pinch and drag until the small print can be read. */
export function LabelPhotoScreen({ route }) {
  const { t } = useTranslation('labels');
  const [{ width, height }, setStage] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_ZOOM));
  });
  const drag = Gesture.Pan().onChange(({ changeX, changeY }) => {
    x.set(withinStage(x.get() + changeX / scale.get(), width, scale.get()));
    y.set(withinStage(y.get() + changeY / scale.get(), height, scale.get()));
  });
  const placed = useAnimatedStyle(() => ({
    transform: [
      { scale: scale.get() },
      { translateX: withinStage(x.get(), width, scale.get()) },
      { translateY: withinStage(y.get(), height, scale.get()) },
    ],
  }));
  const zoomBy = (factor) => scale.set(withTiming(clamp(scale.get() * factor, 1, MAX_ZOOM)));

  return (
    <Screen
      closes
      scrolls={false}
      title={t('labelPhoto')}
      footer={
        <Row gap="md" justify="center">
          <IconButton icon={ZoomOut} label={t('zoomOut')} onPress={() => zoomBy(1 / 2)} />
          <IconButton icon={ZoomIn} label={t('zoomIn')} onPress={() => zoomBy(2)} />
        </Row>
      }
    >
      <GestureHandlerRootView style={styles.fill}>
        <GestureDetector gesture={Gesture.Simultaneous(pinch, drag)}>
          <View style={styles.stage} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
            <Animated.View style={[styles.fill, placed]}>
              <Photo
                photo={route.params.photo}
                label={t('labelPhoto')}
                whole
                style={styles.photo}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, pointerEvents: 'none' },
});
