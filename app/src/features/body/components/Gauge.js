import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Line, Path } from 'react-native-svg';
import { useTheme } from '@/shared/theme';

const GrowingPath = Animated.createAnimatedComponent(Path);

const THICKNESS = 16;
const NEEDLE = 36;
const TICKS = Array.from({ length: 25 }, (_, tick) => (tick * 180) / 24);
const SWEEP = { duration: 900, easing: Easing.out(Easing.cubic) };

/** A half circle whose arc and needle sweep to `fraction`. Children sit inside it. */
export function Gauge({ width, fraction, label, children }) {
  const { colors } = useTheme();
  const centre = width / 2;
  const r = centre - NEEDLE / 2;
  const length = Math.PI * r;
  const band = {
    d: `M${centre - r} ${centre}a${r} ${r} 0 0 1 ${2 * r} 0`,
    fill: 'none',
    strokeWidth: THICKNESS,
    strokeLinecap: 'round',
  };

  const swept = useSharedValue(0);
  useEffect(() => swept.set(withTiming(fraction, SWEEP)), [swept, fraction]);
  const growth = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - swept.get()) }));
  const turn = useAnimatedStyle(() => ({ transform: [{ rotate: `${swept.get() * 180}deg` }] }));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.dial, { width, height: centre + THICKNESS / 2 }]}
    >
      <Svg width={width} height={centre + THICKNESS / 2} style={StyleSheet.absoluteFill}>
        <Path {...band} stroke={colors.track} />
        <GrowingPath
          {...band}
          stroke={colors.friendly}
          strokeDasharray={[length, 2 * length]}
          animatedProps={growth}
        />
        {TICKS.map((angle) => (
          <Line
            key={angle}
            x1={NEEDLE + 2}
            x2={NEEDLE + 8}
            y1={centre}
            y2={centre}
            stroke={colors.faint}
            opacity={0.6}
            transform={`rotate(${angle} ${centre} ${centre})`}
          />
        ))}
      </Svg>
      <Animated.View style={[styles.arm, { top: centre - 2, width }, turn]}>
        <View testID="gauge-needle" style={[styles.needle, { backgroundColor: colors.text }]} />
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'flex-end' },
  arm: { position: 'absolute', height: 4 },
  needle: { width: NEEDLE, height: 4, borderRadius: 2 },
});
