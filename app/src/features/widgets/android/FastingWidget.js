import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';
import { fonts, palettes, radius, space, withAlpha } from '@/shared/theme';
import { FASTING_URL, progressOf } from '../faces';
import { ringArt, symbolArt } from './art';
import { stillFaceAt } from './stillFace';

const WIDE_FROM = 260;
const TALL_FROM = 130;
const LARGEST_RING = 112;
const LONGEST_LINE = 152;
const FILL = { width: 'match_parent', height: 'match_parent' };
const ROW = { flexDirection: 'row', alignItems: 'center' };

// The launcher fixes the widget's size, so its text keeps its size too.
const Line = ({ text, ...style }) => (
  <TextWidget text={text} maxLines={1} truncate="END" allowFontScaling={false} style={style} />
);

// Type shrinks to its room. Headlines run to 6 times their height, names and captions to 10.
const Eyebrow = ({ text, color, room = LONGEST_LINE }) => (
  <Line
    text={text.toUpperCase()}
    color={color}
    fontFamily={fonts.bold}
    fontSize={Math.min(11, Math.floor(room / 10))}
    letterSpacing={0.6}
  />
);

const Headline = ({ text, colors, room, largest = 30 }) => (
  <Line
    text={text}
    color={colors.text}
    fontFamily={fonts.heavy}
    fontSize={Math.min(largest, Math.floor(room / 6))}
  />
);

const Aside = ({ text, colors, room = LONGEST_LINE }) => (
  <Line
    text={text}
    color={colors.secondary}
    fontFamily={fonts.medium}
    fontSize={Math.min(13, Math.floor(room / 10))}
  />
);

const Art = ({ svg, side }) => <SvgWidget svg={svg} style={{ width: side, height: side }} />;

function Bar({ progress, color, colors, room }) {
  const shape = { height: 6, borderRadius: 3 };
  const done = Math.max(shape.height, Math.round(room * progress));
  return (
    <FlexWidget
      style={{
        ...shape,
        width: room,
        marginTop: space.sm,
        backgroundColor: withAlpha(colors.text, 0.1),
      }}
    >
      <FlexWidget style={{ ...shape, width: done, backgroundColor: color }} />
    </FlexWidget>
  );
}

function Square({ face, colors, progress, width }) {
  const room = width - 2 * space.md;
  const color = colors[face.color];
  return (
    <FlexWidget style={{ ...FILL, padding: space.md }}>
      <Art svg={symbolArt(face, colors)} side={24} />
      <FlexWidget style={{ flex: 1 }} />
      <Eyebrow text={face.name} color={color} room={room} />
      <Headline text={face.headline} colors={colors} room={room} />
      {face.countdown ? (
        <Bar progress={progress} color={color} colors={colors} room={room} />
      ) : (
        <Aside text={face.caption} colors={colors} room={room} />
      )}
    </FlexWidget>
  );
}

function Wide({ face, colors, progress, width, height }) {
  const side = Math.min(LARGEST_RING, height - 2 * space.md, width - LONGEST_LINE - 3 * space.md);
  return (
    <FlexWidget style={{ ...FILL, ...ROW, padding: space.md }}>
      <Art svg={ringArt(face, colors, progress)} side={side} />
      <FlexWidget style={{ flex: 1, marginLeft: space.md }}>
        <Eyebrow text={face.eyebrow} color={colors[face.color]} />
        <Headline text={face.headline} colors={colors} room={width - side - 3 * space.md} />
        <Aside text={face.note} colors={colors} />
      </FlexWidget>
    </FlexWidget>
  );
}

function Strip({ face, colors, progress, width }) {
  const isWide = width >= WIDE_FROM;
  const room = width - 2 * space.md;
  return (
    <FlexWidget style={{ ...FILL, ...ROW, paddingHorizontal: space.md }}>
      <FlexWidget style={{ flex: 1 }}>
        <Eyebrow text={isWide ? face.eyebrow : face.name} color={colors[face.color]} room={room} />
        <Headline text={face.headline} colors={colors} room={room} largest={22} />
      </FlexWidget>
      {isWide && <Art svg={ringArt(face, colors, progress)} side={44} />}
    </FlexWidget>
  );
}

function layoutFor({ width, height }) {
  if (height < TALL_FROM) return Strip;
  return width < WIDE_FROM ? Square : Wide;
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
  const face = stillFaceAt(snapshot, now);
  const props = { face, width, height, progress: progressOf(face, now) };
  const Layout = layoutFor(props);
  return {
    light: <FastingWidget {...props} Layout={Layout} colors={palettes.light} />,
    dark: <FastingWidget {...props} Layout={Layout} colors={palettes.dark} />,
  };
}
