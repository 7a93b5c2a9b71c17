import type {TextStyle} from 'react-native';

// Android resolves one file per family, so each weight is a family of its own.
export const fontFaces = {
  medium: {fontFamily: 'Manrope-Medium', fontWeight: 'normal'},
  semiBold: {fontFamily: 'Manrope-SemiBold', fontWeight: 'normal'},
  bold: {fontFamily: 'Manrope-Bold', fontWeight: 'normal'},
  extraBold: {fontFamily: 'Manrope-ExtraBold', fontWeight: 'normal'},
} as const;

export const textStyles = {
  display: {...fontFaces.extraBold, fontSize: 34, lineHeight: 44},
  tabTitle: {...fontFaces.extraBold, fontSize: 24, lineHeight: 32},
  title: {...fontFaces.extraBold, fontSize: 20, lineHeight: 27},
  cardTitle: {...fontFaces.bold, fontSize: 16, lineHeight: 22},
  bodyBold: {...fontFaces.bold, fontSize: 15, lineHeight: 21},
  body: {...fontFaces.medium, fontSize: 15, lineHeight: 21},
  secondaryBold: {...fontFaces.bold, fontSize: 13, lineHeight: 18},
  chip: {...fontFaces.semiBold, fontSize: 13, lineHeight: 18},
  secondary: {...fontFaces.medium, fontSize: 13, lineHeight: 18},
  pill: {...fontFaces.bold, fontSize: 12, lineHeight: 16},
  label: {
    ...fontFaces.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** The body style without a line height, which shifts an iOS input's baseline. */
export const inputTextStyle = {
  ...fontFaces.medium,
  fontSize: textStyles.body.fontSize,
} as const;
