import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';
import { fonts, palettes, radius, space, withAlpha } from '@/shared/theme';
import { FASTING_URL, progressOf } from '../faces';
import { ringArt, symbolArt } from './art';
import { staticFaceAt } from './staticFace';

const MIN_WIDE_WIDTH = 260;
const MIN_TALL_HEIGHT = 130;
const MAX_RING_SIZE = 112;
const MAX_LINE_WIDTH = 152;
const FILL = { width: 'match_parent', height: 'match_parent' };
const ROW = { flexDirection: 'row', alignItems: 'center' };

// The launcher fixes the widget's size, so its text keeps its size too.
const Line = ({ text, ...style }) => (
  <TextWidget text={text} maxLines={1} truncate="END" allowFontScaling={false} style={style} />
);

// Text shrinks to fit. Headlines run to 6 times their height, names and captions to 10.
const Eyebrow = ({ text, color, textWidth = MAX_LINE_WIDTH }) => (
  <Line
    text={text.toUpperCase()}
    color={color}
    fontFamily={fonts.bold}
    fontSize={Math.min(11, Math.floor(textWidth / 10))}
    letterSpacing={0.6}
  />
);

const Headline = ({ text, colors, textWidth, maxSize = 30 }) => (
  <Line
    text={text}
    color={colors.text}
    fontFamily={fonts.heavy}
    fontSize={Math.min(maxSize, Math.floor(textWidth / 6))}
  />
);

const Caption = ({ text, warns, colors, textWidth = MAX_LINE_WIDTH }) => (
  <Line
    text={text}
    color={warns ? colors.caution : colors.secondary}
    fontFamily={fonts.medium}
    fontSize={Math.min(13, Math.floor(textWidth / 10))}
  />
);

const Art = ({ svg, side }) => <SvgWidget svg={svg} style={{ width: side, height: side }} />;

function Bar({ progress, color, colors, textWidth }) {
  const shape = { height: 6, borderRadius: 3 };
  const done = Math.max(shape.height, Math.round(textWidth * progress));
  return (
    <FlexWidget
      style={{
        ...shape,
        width: textWidth,
        marginTop: space.sm,
        backgroundColor: withAlpha(colors.text, 0.1),
      }}
    >
      <FlexWidget style={{ ...shape, width: done, backgroundColor: color }} />
    </FlexWidget>
  );
}

function Square({ face, colors, progress, width }) {
  const textWidth = width - 2 * space.md;
  const color = colors[face.color];
  return (
    <FlexWidget style={{ ...FILL, padding: space.md }}>
      <Art svg={symbolArt(face, colors)} side={24} />
      <FlexWidget style={{ flex: 1 }} />
      <Eyebrow text={face.name} color={color} textWidth={textWidth} />
      <Headline text={face.headline} colors={colors} textWidth={textWidth} />
      {(face.warns || !face.countdown) && (
        <Caption text={face.caption} warns={face.warns} colors={colors} textWidth={textWidth} />
      )}
      {face.countdown && (
        <Bar progress={progress} color={color} colors={colors} textWidth={textWidth} />
      )}
    </FlexWidget>
  );
}

function Wide({ face, colors, progress, width, height }) {
  const side = Math.min(
    MAX_RING_SIZE,
    height - 2 * space.md,
    width - MAX_LINE_WIDTH - 3 * space.md,
  );
  return (
    <FlexWidget style={{ ...FILL, ...ROW, padding: space.md }}>
      <Art svg={ringArt(face, colors, progress)} side={side} />
      <FlexWidget style={{ flex: 1, marginLeft: space.md }}>
        <Eyebrow text={face.eyebrow} color={colors[face.color]} />
        <Headline text={face.headline} colors={colors} textWidth={width - side - 3 * space.md} />
        <Caption text={face.note} warns={face.warns} colors={colors} />
      </FlexWidget>
    </FlexWidget>
  );
}

function Strip({ face, colors, progress, width }) {
  const isWide = width >= MIN_WIDE_WIDTH;
  const textWidth = width - 2 * space.md;
  return (
    <FlexWidget style={{ ...FILL, ...ROW, paddingHorizontal: space.md }}>
      <FlexWidget style={{ flex: 1 }}>
        <Eyebrow
          text={isWide ? face.eyebrow : face.name}
          color={colors[face.color]}
          textWidth={textWidth}
        />
        <Headline text={face.headline} colors={colors} textWidth={textWidth} maxSize={22} />
      </FlexWidget>
      {isWide && <Art svg={ringArt(face, colors, progress)} side={44} />}
    </FlexWidget>
  );
}

function layoutFor({ width, height }) {
  if (height < MIN_TALL_HEIGHT) return Strip;
  return width < MIN_WIDE_WIDTH ? Square : Wide;
}

function FastingWidget({ Layout, ...props }) {
  const { face, colors } = props;
  const ink = colors[face.color];
  const card = { ...FILL, borderRadius: radius.lg };
  const glow = { from: withAlpha(ink, 0.18), to: withAlpha(ink, 0), orientation: 'TL_BR' };
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: FASTING_URL }}
      accessibilityLabel={face.summary}
      style={{ ...card, backgroundColor: colors.card }}
    >
      <FlexWidget style={{ ...card, backgroundGradient: glow }}>
        <Layout {...props} />
      </FlexWidget>
    </FlexWidget>
  );
}

/** The widget as it is now, in light and dark, for a size in dp. It cannot tick, so it names times. */
export function drawWidget(snapshot, { width, height }) {
  const now = Date.now();
  const face = staticFaceAt(snapshot, now);
  const props = { face, width, height, progress: progressOf(face, now) };
  const Layout = layoutFor(props);
  return {
    light: <FastingWidget {...props} Layout={Layout} colors={palettes.light} />,
    dark: <FastingWidget {...props} Layout={Layout} colors={palettes.dark} />,
  };
}
