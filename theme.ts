import { Platform } from 'react-native';

const darkPalette = {
  ground: '#000000',
  panel: '#1c1f20',
  line: '#394042',
  text: '#f5f7f7',
  dim: '#9aa5a7',
  accent: '#6db6b9',
  good: '#4cc46f',
  caution: '#e0ad3a',
  bad: '#f0665c',
  humid: '#62a8f0',
  violet: '#a98cf5',
  goodBand: '#0c2012',
  scrim: '#000000b3',
};

export type Palette = typeof darkPalette;
export type ColorName = keyof Palette;

const lightPalette: Palette = {
  ground: '#ffffff',
  panel: '#eceff0',
  line: '#c5cdcf',
  text: '#101415',
  dim: '#566163',
  accent: '#256d71',
  good: '#18723a',
  caution: '#845e00',
  bad: '#b3261e',
  humid: '#1c62b0',
  violet: '#6741c2',
  goodBand: '#dff2e5',
  scrim: '#10141580',
};

export const palettes = { dark: darkPalette, light: lightPalette };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const sizes = {
  borderWidth: 2,
  borderRadius: 4,
  touchTarget: 48,
  icon: 24,
  maxContentWidth: 640,
};

export const opacities = { pressed: 0.6, disabled: 0.4 };

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

/** `maxScale` caps the system text size for variants that are already large or have a fixed box. */
export const typography = {
  display: { fontFamily: fonts.semiBold, fontSize: 80, maxScale: 1 },
  figure: { fontFamily: fonts.semiBold, fontSize: 28, maxScale: 1.4 },
  title: { fontFamily: fonts.medium, fontSize: 27, maxScale: 1.2 },
  heading: { fontFamily: fonts.medium, fontSize: 21, maxScale: 1.6 },
  meter: { fontFamily: fonts.semiBold, fontSize: 19, maxScale: 1.1 },
  label: { fontFamily: fonts.medium, fontSize: 18, maxScale: 1.8 },
  button: { fontFamily: fonts.medium, fontSize: 17, maxScale: 1.6 },
  body: { fontFamily: fonts.regular, fontSize: 16, maxScale: 2 },
  mono: { fontFamily: fonts.monospace, fontSize: 15, maxScale: 2 },
  caption: { fontFamily: fonts.regular, fontSize: 14, maxScale: 2 },
  annotation: { fontFamily: fonts.medium, fontSize: 13, maxScale: 1.15 },
};

export type TextVariant = keyof typeof typography;
