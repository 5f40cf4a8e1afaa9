import { LinearGradient } from 'expo-linear-gradient';
import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { selectionFeedback } from '@/services/haptics';
import { fonts, radius, themedStyles, useTheme, withAlpha } from '../theme';
import { DOUBLE_TAP_MS } from './doubleTap';

const TICK_GAP = 10;
const TICKS_PER_LABEL = 10;
const SECTION_WIDTH = TICK_GAP * TICKS_PER_LABEL;
const HEIGHT = 60;
const SETTLE = { duration: 300, easing: Easing.out(Easing.cubic) };
const FLICK = { minVelocity: 300, seconds: 0.12 };
const STEPS = { increment: 1, decrement: -1 };
const KEY_STEPS = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };
const ACTIONS = Object.keys(STEPS).map((name) => ({ name }));

// A section has its labelled tick in the middle, so that the label is never cut at its edge.
const LABEL_X = SECTION_WIDTH / 2 + TICK_GAP / 2;
const TICKS_PATH = [22, 14, 14, 14, 14, 30, 14, 14, 14, 14]
  .map((length, at) => `M${(at + 0.5) * TICK_GAP} 4v${length}`)
  .join('');

const Scale = memo(function Scale({ first, last, step }) {
  const { colors } = useTheme();
  const sections = Math.ceil((last - first) / TICKS_PER_LABEL) + 1;
  return Array.from({ length: sections }, (_, at) => (
    <Svg key={at} width={SECTION_WIDTH} height={HEIGHT} style={{ flexShrink: 0 }}>
      <Path d={TICKS_PATH} stroke={colors.faint} strokeWidth={1.5} strokeLinecap="round" />
      <SvgText
        x={LABEL_X}
        y={HEIGHT - 4}
        textAnchor="middle"
        fontFamily={fonts.bold}
        fontSize={12}
        fill={colors.secondary}
      >
        {(first + at * TICKS_PER_LABEL) * step}
      </SvgText>
    </Svg>
  ));
});

/**
 * A scale over `range` that she drags, flicks or taps, with a tick for each `step`. While `value`
 * is undefined it rests at `restingAt`, which is not an answer until she moves it.
 */
export function Ruler({ label, range, step, value, restingAt, onChange }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [first, last] = [range.min / step, range.max / step];
  const shown = value ?? restingAt;
  const position = useSharedValue(shown / step);
  const isDragged = useSharedValue(false);
  const width = useSharedValue(0);

  useEffect(() => {
    if (!isDragged.get()) position.set(withTiming(shown / step, SETTLE));
  }, [shown, step, position, isDragged]);

  // The second half of a double tap can land on a ruler that the first half opened.
  const [takesTaps, setTakesTaps] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setTakesTaps(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  function choose(tick) {
    selectionFeedback();
    onChange(clamp(Math.round(tick), first, last) * step);
  }
  const stepBy = (ticks) => ticks && choose(shown / step + ticks);

  useAnimatedReaction(
    () => (isDragged.get() ? Math.round(position.get()) : null),
    (tick, before) => {
      if (tick !== null && tick !== before) scheduleOnRN(choose, tick);
    },
  );

  const drag = Gesture.Pan()
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onStart(() => isDragged.set(true))
    .onChange(({ changeX }) =>
      position.set(clamp(position.get() - changeX / TICK_GAP, first, last)),
    )
    .onEnd(({ velocityX }) => {
      // A flick's figure is settled as she lets go, so it cannot overwrite what she types next.
      const carry = Math.abs(velocityX) < FLICK.minVelocity ? 0 : velocityX * FLICK.seconds;
      const tick = clamp(Math.round(position.get() - carry / TICK_GAP), first, last);
      isDragged.set(false);
      position.set(withTiming(tick, SETTLE));
      scheduleOnRN(choose, tick);
    });
  const tap = Gesture.Tap()
    .enabled(takesTaps)
    .onEnd(({ x }) => scheduleOnRN(choose, position.get() + (x - width.get() / 2) / TICK_GAP));
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: (first - position.get()) * TICK_GAP - LABEL_X }],
  }));

  const clear = withAlpha(colors.card, 0);
  return (
    <GestureHandlerRootView style={styles.ruler}>
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <View
          accessible
          // Only this older prop gives iOS the trait that lets VoiceOver adjust a control.
          accessibilityRole="adjustable"
          tabIndex={0}
          aria-label={label}
          // The phones take only whole numbers here, so these count ticks.
          aria-valuemin={first}
          aria-valuemax={last}
          aria-valuenow={Math.round(shown / step)}
          aria-valuetext={`${shown} ${range.unit}`}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => stepBy(STEPS[nativeEvent.actionName])}
          onKeyDown={({ key }) => stepBy(KEY_STEPS[key])}
          onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
          style={styles.ruler}
        >
          <Animated.View aria-hidden style={[styles.scale, sliding]}>
            <Scale first={first} last={last} step={step} />
          </Animated.View>
          <LinearGradient
            colors={[colors.card, clear, clear, colors.card]}
            locations={[0, 0.25, 0.75, 1]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={StyleSheet.absoluteFill}
          />
          <View style={[styles.needle, value === undefined && styles.resting]} />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((colors) => ({
  ruler: { height: HEIGHT, overflow: 'hidden', outlineOffset: -2 },
  scale: { position: 'absolute', left: '50%', flexDirection: 'row' },
  needle: {
    alignSelf: 'center',
    width: 4,
    height: 40,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  resting: { backgroundColor: colors.faint },
}));
