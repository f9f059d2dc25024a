import type {TextStyle} from 'react-native';

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radius = {card: 20, input: 14, thumbnail: 12, pill: 999} as const;

export const sizes = {
  touchTarget: 44,
  button: 54,
  ratingStar: 56,
  icon: 20,
  smallIcon: 15,
  headerGradient: 260,
  maxContentWidth: 640,
} as const;

export const fonts = {
  display: 'Fraunces-SemiBold',
  regular: 'DMSans-Regular',
  medium: 'DMSans-Medium',
  bold: 'DMSans-Bold',
} as const;

export const typography = {
  title: {fontFamily: fonts.display, fontSize: 32, lineHeight: 38},
  figure: {fontFamily: fonts.display, fontSize: 26, lineHeight: 30},
  heading: {fontFamily: fonts.display, fontSize: 20, lineHeight: 26},
  button: {fontFamily: fonts.bold, fontSize: 17, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 22},
  bodyMedium: {fontFamily: fonts.medium, fontSize: 16, lineHeight: 22},
  bodyBold: {fontFamily: fonts.bold, fontSize: 16, lineHeight: 22},
  secondary: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 19},
  secondaryMedium: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 19},
  secondaryBold: {fontFamily: fonts.bold, fontSize: 14, lineHeight: 19},
  caption: {fontFamily: fonts.medium, fontSize: 12, lineHeight: 16},
  label: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

/** The largest text size that layouts allow for. */
export const MAX_FONT_SCALE = 2;

export type TextVariant = keyof typeof typography;

/** Centers a column of content and limits its width on tablets. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
  paddingHorizontal: spacing.lg,
} as const;
