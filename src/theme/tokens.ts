import type { TextStyle } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radius = {
  control: 12,
  card: 16,
  tabBar: 20,
  sheet: 24,
  round: 999,
} as const;

export const sizes = {
  gutter: 16,
  control: 52,
  touchTarget: 44,
  tabBar: 70,
} as const;

export const fonts = {
  regular: 'Onest-Regular',
  medium: 'Onest-Medium',
  semibold: 'Onest-SemiBold',
  bold: 'Onest-Bold',
} as const;

export const typography = {
  pageTitle: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  header: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  rowTitle: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export const shadows = {
  card: '0 1px 4px rgba(26, 26, 46, 0.06)',
  floating: '0 6px 20px rgba(26, 26, 46, 0.16)',
} as const;
