import type { TextStyle } from 'react-native';

export const colors = {
  background: '#0a0a0a',
  sheet: '#0d0d0d',
  card: '#161617',
  raised: '#1c1c1e',
  control: '#222224',
  border: '#242426',
  controlBorder: '#303033',
  track: '#3a3a3d',
  text: '#ffffff',
  secondaryText: '#a3a3a8',
  softText: '#dcdce0',
  placeholder: '#85858b',
  accent: '#2ed373',
  onAccent: '#04210f',
  accentTint: 'rgba(46, 211, 115, 0.13)',
  warning: '#ffb340',
  danger: '#ff6b61',
  black: '#000000',
  scrim: 'rgba(0, 0, 0, 0.6)',
  pill: 'rgba(0, 0, 0, 0.92)',
  photoPill: 'rgba(0, 0, 0, 0.45)',
  pillBorder: 'rgba(255, 255, 255, 0.12)',
  pillDivider: 'rgba(255, 255, 255, 0.2)',
} as const;

export type ColorName = keyof typeof colors;

/** Android finds a font by file name, so each weight is a family of its own. */
export const fonts = {
  light: 'Outfit_300Light',
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semiBold: 'Outfit_600SemiBold',
  monospace: 'monospace',
} as const;

export const typography = {
  title: { fontFamily: fonts.semiBold, fontSize: 30, lineHeight: 38 },
  heading: { fontFamily: fonts.semiBold, fontSize: 24, lineHeight: 30 },
  lead: { fontFamily: fonts.regular, fontSize: 18, lineHeight: 27 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 22 },
  control: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  badge: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 17 },
  groupLabel: {
    fontFamily: fonts.medium,
    fontSize: 13,
    lineHeight: 17,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  code: { fontFamily: fonts.monospace, fontSize: 14, lineHeight: 22 },
} as const satisfies Record<string, TextStyle>;

export const radii = {
  control: 14,
  key: 16,
  card: 20,
  sheet: 24,
  round: 999,
} as const;

export const sizes = {
  row: 68,
  button: 52,
  input: 56,
  touchTarget: 48,
  sheetMaxWidth: 480,
  contentMaxWidth: 760,
  /** From this window width, Setup and Settings have two columns. */
  wideLayoutMinWidth: 840,
  /** Below this window width, wide controls move under their label. */
  compactLayoutMaxWidth: 600,
  /** Below this window height, sheets lay their content out side by side. */
  shortLayoutMaxHeight: 560,
} as const;

export const motion = {
  slideMs: 200,
  fadeMs: 400,
  pressedOpacity: 0.7,
  disabledOpacity: 0.4,
} as const;
