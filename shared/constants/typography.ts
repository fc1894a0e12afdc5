import type { TextStyle } from 'react-native';

export const FontFamily = {
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
  bold: 'Outfit_700Bold',
  handwriting: 'Caveat_500Medium',
} as const;

export const Typography = {
  display: { fontFamily: FontFamily.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.5 },
  title: { fontFamily: FontFamily.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: FontFamily.bold, fontSize: 20, lineHeight: 25 },
  subheading: { fontFamily: FontFamily.semibold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FontFamily.regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: FontFamily.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FontFamily.semibold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: FontFamily.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FontFamily.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FontFamily.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FontFamily.medium, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: FontFamily.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FontFamily.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  handwriting: { fontFamily: FontFamily.handwriting, fontSize: 24, lineHeight: 26 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof Typography;
