import {
  AccessoryWidgetBackground,
  HStack,
  Image,
  Label,
  ProgressView,
  Rectangle,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  kerning,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  progressViewStyle,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';
import { WIDGET_NAME } from '../faces';

// Babel turns this function into text for the widget's own runtime, where it sees only its
// arguments and @expo/ui. That is why its parts are inside it.
function FastingWidget(props, environment) {
  'widget';
  const face = props.face;
  // The system's placeholder comes with no props.
  if (!face)
    return <Image systemName="moon" modifiers={[containerBackground('clear', 'widget')]} />;

  // On the Lock Screen and a tinted Home Screen the system does the colouring.
  const inColour = environment.widgetRenderingMode === 'fullColor';
  const plain = { card: 'clear', text: 'primary', secondary: 'secondary', tint: 'primary' };
  const ink = inColour ? props[environment.colorScheme] : plain;
  const timer = face.countdown && {
    lower: new Date(face.countdown.from),
    upper: new Date(face.countdown.to),
  };

  const textStyle = (size, weight, color) => [
    font({ size, weight }),
    monospacedDigit(),
    foregroundStyle(color),
    lineLimit(1),
    minimumScaleFactor(0.6),
  ];
  const symbol = (size) => <Image systemName={props.symbol} size={size} color={ink.tint} />;
  const eyebrow = (text) => (
    <Text modifiers={textStyle(11, 'bold', ink.tint).concat(kerning(1))}>{text.toUpperCase()}</Text>
  );
  const headline = (size) => (
    <Text modifiers={textStyle(size, 'bold', ink.text)}>{face.headline}</Text>
  );
  const caption = (text) => <Text modifiers={textStyle(13, 'medium', ink.secondary)}>{text}</Text>;
  const figure = (size) =>
    timer ? (
      <Text timerInterval={timer} countsDown modifiers={textStyle(size, 'bold', ink.text)} />
    ) : (
      headline(size)
    );
  const progress = (style) => {
    const look = [progressViewStyle(style), labelsHidden(), tint(ink.tint)];
    return timer ? (
      <ProgressView timerInterval={timer} countsDown={false} modifiers={look} />
    ) : (
      <ProgressView value={1} modifiers={look} />
    );
  };

  const layouts = {
    systemSmall: () => (
      <VStack alignment="leading" spacing={4} modifiers={[padding({ all: 16 })]}>
        <HStack spacing={0}>
          {eyebrow(face.name)}
          <Spacer minLength={4} />
          {symbol(16)}
        </HStack>
        <Spacer />
        {figure(30)}
        {caption(face.caption)}
        {timer && progress('linear')}
      </VStack>
    ),
    systemMedium: () => (
      <HStack spacing={0} modifiers={[padding({ all: 16 })]}>
        <ZStack modifiers={[frame({ width: 108, height: 108 })]}>
          {progress('circular')}
          {symbol(28)}
        </ZStack>
        <VStack alignment="leading" spacing={3} modifiers={[padding({ leading: 18 })]}>
          {eyebrow(face.eyebrow)}
          {figure(32)}
          {timer && headline(16)}
          {caption(face.note)}
        </VStack>
        <Spacer minLength={0} />
      </HStack>
    ),
    accessoryRectangular: () => (
      <HStack spacing={0}>
        <VStack alignment="leading" spacing={0}>
          {eyebrow(face.name)}
          {figure(22)}
          {caption(face.caption)}
        </VStack>
        <Spacer minLength={0} />
      </HStack>
    ),
    accessoryCircular: () => (
      <ZStack modifiers={[accessibilityLabel(face.summary)]}>
        <AccessoryWidgetBackground />
        {progress('circular')}
        {symbol(18)}
      </ZStack>
    ),
    accessoryInline: () => <Label title={face.summary} systemImage={props.symbol} />,
  };

  const glow = {
    type: 'linearGradient',
    colors: ink.glow,
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 0.6, y: 0.9 },
  };
  return (
    <ZStack modifiers={[containerBackground(ink.card, 'widget'), widgetURL(props.url)]}>
      {inColour && <Rectangle modifiers={[foregroundStyle(glow)]} />}
      {layouts[environment.widgetFamily]()}
    </ZStack>
  );
}

export const fastingWidget = createWidget(WIDGET_NAME, FastingWidget);
