import { Image } from 'expo-image';
import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from '@/shared/theme';

// The scene is 100 units across, with its origin at the moon's centre.
const ORBITS = { inner: 32, outer: 43 };
const LARGEST_SIDE = 400;

const onOrbit = (orbit, degrees) => ({
  x: orbit * Math.sin((degrees * Math.PI) / 180),
  y: -orbit * Math.cos((degrees * Math.PI) / 180),
});

const MOON = { art: require('@assets/splash-icon.png'), x: 0, y: 0, side: 74 };
const FOODS = [
  {
    art: require('@lobehub/fluent-emoji-3d/assets/1f957.webp'),
    ...onOrbit(ORBITS.outer, 312),
    side: 13,
  },
  {
    art: require('@lobehub/fluent-emoji-3d/assets/1fad0.webp'),
    ...onOrbit(ORBITS.outer, 38),
    side: 8.5,
  },
  {
    art: require('@lobehub/fluent-emoji-3d/assets/1f951.webp'),
    ...onOrbit(ORBITS.outer, 122),
    side: 11.5,
  },
  {
    art: require('@lobehub/fluent-emoji-3d/assets/1f353.webp'),
    ...onOrbit(ORBITS.outer, 226),
    side: 9.5,
  },
];
const STARS = [
  { x: -6, y: -37.5, scale: 1.5, color: 'accent' },
  { x: 45, y: -19, scale: 2.2, color: 'cycle' },
  { x: 37, y: 3, scale: 1.1, color: 'accent' },
  { x: 9, y: 36.5, scale: 1.8, color: 'accent' },
  { x: -37, y: 6, scale: 1.4, color: 'cycle' },
  { x: -15, y: 46, scale: 1, color: 'cycle' },
];
const SPARKLE = 'M0-1Q.15-.15 1 0Q.15.15 0 1Q-.15.15-1 0Q-.15-.15 0-1Z';

const frameOf = ({ x, y, side }) => ({
  position: 'absolute',
  left: `${50 + x - side / 2}%`,
  top: `${50 + y - side / 2}%`,
  width: `${side}%`,
  height: `${side}%`,
});

/** The moon with food in orbit, as large as the room that it is left. */
export function MoonScene() {
  const { colors, scheme } = useTheme();
  const halo = useId();
  const [side, setSide] = useState(0);
  const fit = ({ nativeEvent: { layout } }) =>
    setSide(Math.min(layout.width, layout.height, LARGEST_SIDE));

  return (
    <View aria-hidden onLayout={fit} style={styles.room}>
      <View style={{ position: 'absolute', width: side, height: side }}>
        <Svg width={side} height={side} viewBox="-50 -50 100 100">
          <Defs>
            <RadialGradient id={halo}>
              <Stop
                offset="0.2"
                stopColor={colors.accent}
                stopOpacity={scheme === 'dark' ? 0.26 : 0.16}
              />
              <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle r={50} fill={`url(#${halo})`} />
          {Object.values(ORBITS).map((r) => (
            <Circle
              key={r}
              r={r}
              fill="none"
              stroke={colors.accent}
              strokeOpacity={0.2}
              strokeWidth={0.3}
            />
          ))}
          {STARS.map(({ x, y, scale, color }) => (
            <Path
              key={x}
              d={SPARKLE}
              fill={colors[color]}
              opacity={0.75}
              transform={`translate(${x} ${y}) scale(${scale})`}
            />
          ))}
          {FOODS.map((food) => (
            <Circle
              key={food.x}
              cx={food.x}
              cy={food.y}
              r={food.side * 0.76}
              fill={colors.card}
              stroke={colors.border}
              strokeWidth={0.3}
            />
          ))}
        </Svg>
        {[MOON, ...FOODS].map((body) => (
          <Image key={body.x} source={body.art} style={frameOf(body)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 120, alignItems: 'center', justifyContent: 'center' },
});
