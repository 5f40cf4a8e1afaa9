import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text } from '@/shared/components/Text';
import { formatNumber } from '@/shared/copy';
import { useTheme } from '@/shared/theme';

const SCALE_WIDTH = 46;
const INSET = 10;
const LABEL = { width: 90, height: 22, maxFontScale: 1.15 };

function AxisLabel({ text, align, left, top }) {
  return (
    <View style={[styles.label, { left, top }]}>
      <Text
        variant="small"
        color="secondary"
        align={align}
        maxFontSizeMultiplier={LABEL.maxFontScale}
      >
        {text}
      </Text>
    </View>
  );
}

/** A label at either end stays inside the plot, and any other is centred on its place. */
function placeUnder(share, x) {
  if (share === 0) return { align: 'left', left: x(0) };
  if (share === 1) return { align: 'right', left: x(1) + INSET - LABEL.width };
  return { align: 'center', left: x(share) - LABEL.width / 2 };
}

/**
 * The grid and axes of a chart. `scale` lists the values to mark, lowest first, and the top one
 * carries the `unit`. `dates` are `{ share, text }`, where a share runs from 0 at the left to 1.
 * `children({ x, y })` draws in it, given functions of a share and a value. `onTouch` gets a share.
 */
export function ChartFrame({ height, scale, unit, dates, label, onTouch, onScrollAway, children }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [low, high] = [scale[0], scale.at(-1)];
  const plotWidth = width - SCALE_WIDTH - INSET;
  const x = (share) => SCALE_WIDTH + share * plotWidth;
  const y = (value) => INSET + ((high - value) / (high - low)) * (height - 2 * INSET);
  const touch = ({ nativeEvent }) => onTouch((nativeEvent.locationX - SCALE_WIDTH) / plotWidth);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      // A screen that is covered measures as 0 wide.
      onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={touch}
      onResponderMove={touch}
      onResponderTerminate={onScrollAway}
      style={[styles.frame, { height: height + LABEL.height }]}
    >
      {width > 0 && (
        <View style={styles.drawing}>
          <Svg width={width} height={height}>
            {scale.map((value) => (
              <Line
                key={value}
                x1={x(0)}
                x2={width}
                y1={y(value)}
                y2={y(value)}
                stroke={colors.border}
              />
            ))}
            {children({ x, y })}
          </Svg>
          {scale.map((value) => (
            <AxisLabel
              key={value}
              text={[formatNumber(value, 1), value === high && unit].filter(Boolean).join(' ')}
              left={0}
              top={y(value) - LABEL.height / 2}
            />
          ))}
          {dates.map(({ share, text }) => (
            <AxisLabel key={share} text={text} top={height} {...placeUnder(share, x)} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'box-only' },
  drawing: { flex: 1 },
  label: {
    position: 'absolute',
    width: LABEL.width,
    height: LABEL.height,
    justifyContent: 'center',
  },
});
