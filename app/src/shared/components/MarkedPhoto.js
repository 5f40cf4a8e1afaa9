import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Polygon, Svg } from 'react-native-svg';
import { palettes, radius, themedStyles } from '@/shared/theme';
import { frameAround } from './frameAround';
import { Photo } from './Photo';

/**
 * One of her photos, closed in on the parts that were read, which are tinted. Each of `outlines` is
 * `{ points }`, from 0 to 1 across and down the photo. It is sized by `style`, and closes in on
 * the points of `focus` instead if those are given.
 */
export function MarkedPhoto({ photo, outlines, focus, label, style }) {
  const styles = useStyles();
  const [stage, setStage] = useState();
  const [pixels, setPixels] = useState();
  const points = focus ?? outlines.flatMap((outline) => outline.points);
  const frame = stage && pixels && frameAround(points, pixels, stage);
  return (
    <View
      style={[styles.stage, style]}
      onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
    >
      <View style={frame ? [styles.frame, frame] : StyleSheet.absoluteFill}>
        <Photo
          whole
          photo={photo}
          label={label}
          style={styles.photo}
          onLoad={({ source }) => setPixels(source)}
        />
        {frame && (
          <Svg aria-hidden width={frame.width} height={frame.height} style={styles.frame}>
            {outlines.map((outline, at) => (
              <Polygon
                key={at}
                points={outline.points
                  .map(({ x, y }) => `${x * frame.width},${y * frame.height}`)
                  .join(' ')}
                // The dark theme's pale accent would wash the print out.
                fill={palettes.light.accent}
                fillOpacity={0.26}
              />
            ))}
          </Svg>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { overflow: 'hidden', borderRadius: radius.lg, backgroundColor: colors.track },
  frame: { position: 'absolute' },
  photo: { flex: 1 },
}));
