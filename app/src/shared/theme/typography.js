import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { StyleSheet } from 'react-native';

export const fontFiles = { Manrope_500Medium, Manrope_700Bold, Manrope_800ExtraBold };

export const fonts = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  heavy: 'Manrope_800ExtraBold',
};

const face = (fontFamily, fontSize, lineHeight, letterSpacing = 0) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
  fontVariant: ['tabular-nums'],
});

export const textStyles = StyleSheet.create({
  hero: face(fonts.heavy, 44, 54, -1.2),
  display: face(fonts.heavy, 32, 40, -0.8),
  title: face(fonts.heavy, 22, 29, -0.4),
  heading: face(fonts.bold, 17, 23, -0.1),
  strong: face(fonts.bold, 15, 21),
  body: face(fonts.medium, 15, 22),
  smallStrong: face(fonts.bold, 13, 18),
  small: face(fonts.medium, 13, 19),
  eyebrow: { ...face(fonts.bold, 11, 16, 1.1), textTransform: 'uppercase' },
});
