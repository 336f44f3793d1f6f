export const FONTS = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
};

// Line heights leave room for the vowel signs above and below Devanagari letters.
export const TYPOGRAPHY = {
  hero: {
    fontFamily: FONTS.extraBold,
    fontSize: 32,
    lineHeight: 42,
    letterSpacing: -0.5,
  },
  display: {
    fontFamily: FONTS.bold,
    fontSize: 26,
    lineHeight: 34,
    letterSpacing: -0.3,
  },
  title: {
    fontFamily: FONTS.extraBold,
    fontSize: 20,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  header: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 26 },
  heading: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 23 },
  button: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 17 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17 },
  tabActive: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 15 },
  tab: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 15 },
  // iOS misaligns a single-line TextInput that has a lineHeight.
  input: { fontFamily: FONTS.regular, fontSize: 15 },
};
