import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  kerning,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import { createLiveActivity } from 'expo-widgets';

// Like the widget, this runs apart from the app and sees only its arguments and @expo/ui.
function FastingActivity(props, environment) {
  'widget';
  const shown = environment.isStale ? props.reached : props.fasting;
  const face = shown.face;
  // The Dynamic Island is always black, and the banner matches it.
  const ink = shown.dark;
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
  const symbol = <Image systemName={shown.symbol} size={16} color={ink.tint} />;
  const figure = (modifiers) =>
    timer ? (
      <Text timerInterval={timer} countsDown modifiers={modifiers} />
    ) : (
      <Text modifiers={modifiers}>{face.headline}</Text>
    );
  const card = (modifiers) => (
    <VStack alignment="leading" spacing={6} modifiers={modifiers}>
      <HStack>
        <Text modifiers={textStyle(11, 'bold', ink.tint).concat(kerning(1))}>
          {face.name.toUpperCase()}
        </Text>
        <Spacer />
        {symbol}
      </HStack>
      <HStack alignment="firstTextBaseline">
        {figure(textStyle(32, 'bold', ink.text))}
        <Spacer />
        <Text modifiers={textStyle(14, 'medium', ink.secondary)}>{face.caption}</Text>
      </HStack>
      {timer && (
        <ProgressView
          timerInterval={timer}
          countsDown={false}
          modifiers={[progressViewStyle('linear'), labelsHidden(), tint(ink.tint)]}
        />
      )}
    </VStack>
  );

  return {
    banner: card([padding({ all: 16 }), activityBackgroundTint(ink.card)]),
    expandedBottom: card([padding({ horizontal: 12, bottom: 8 })]),
    compactLeading: symbol,
    // A running timer takes all the width that it is offered.
    compactTrailing: figure(
      textStyle(14, 'semibold', ink.tint).concat(
        multilineTextAlignment('trailing'),
        frame({ width: 64, alignment: 'trailing' }),
      ),
    ),
    minimal: symbol,
  };
}

export const fastingActivity = createLiveActivity('FastingActivity', FastingActivity);
