// One family per weight: Android does not select a bundled font file by fontWeight.
export const fonts = {
  medium: 'Heebo-Medium',
  bold: 'Heebo-Bold',
  extraBold: 'Heebo-ExtraBold',
  black: 'Heebo-Black',
} as const;

export const typography = {
  display: { fontFamily: fonts.black, fontSize: 48, lineHeight: 60 },
  title: { fontFamily: fonts.black, fontSize: 24, lineHeight: 32 },
  header: { fontFamily: fonts.black, fontSize: 18, lineHeight: 26 },
  section: { fontFamily: fonts.black, fontSize: 16, lineHeight: 24 },
  cardTitle: { fontFamily: fonts.extraBold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 20 },
  metadata: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 20 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof typography;
