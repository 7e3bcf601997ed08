import type { TextStyle } from 'react-native';

export const colors = {
  canvas: '#111013',
  surface: '#1B1A1F',
  input: '#232228',
  border: 'rgba(255, 255, 255, 0.08)',
  borderStrong: 'rgba(255, 255, 255, 0.18)',
  textPrimary: '#F6F2EC',
  textSecondary: '#B8B3BC',
  textMuted: '#98939E',
  accent: '#F2A33A',
  onAccent: '#1C1204',
  success: '#62D196',
  info: '#93B6FF',
  danger: '#FF8279',
  accentTint: 'rgba(242, 163, 58, 0.14)',
  accentBorder: 'rgba(242, 163, 58, 0.45)',
  successTint: 'rgba(98, 209, 150, 0.14)',
  infoTint: 'rgba(147, 182, 255, 0.14)',
  dangerTint: 'rgba(255, 130, 121, 0.14)',
  /** Artwork in empty states and placeholders. */
  ornament: '#48454F',
  /** Behind a control or a label that sits on a photo. */
  scrim: 'rgba(17, 16, 19, 0.68)',
  backdrop: 'rgba(0, 0, 0, 0.66)',
  viewer: '#000000',
  /** The canvas at zero opacity; `transparent` would tint a gradient towards black. */
  canvasClear: 'rgba(17, 16, 19, 0)',
  canvasOverlay: 'rgba(17, 16, 19, 0.82)',
} as const;

export type ColorName = keyof typeof colors;

/** Evenly spaced gradient stops, eased so that the fade has no visible edge on a photo. */
export const CANVAS_FADE = [
  colors.canvasClear,
  'rgba(17, 16, 19, 0.05)',
  'rgba(17, 16, 19, 0.19)',
  'rgba(17, 16, 19, 0.42)',
  'rgba(17, 16, 19, 0.66)',
  colors.canvasOverlay,
] as const;

export const fonts = {
  serif: 'DMSerifDisplay_400Regular',
  serifItalic: 'DMSerifDisplay_400Regular_Italic',
  sans: 'Outfit_400Regular',
  sansMedium: 'Outfit_500Medium',
  sansSemibold: 'Outfit_600SemiBold',
  mono: 'SpaceMono_400Regular',
} as const;

export const typography = {
  display: { fontFamily: fonts.serif, fontSize: 40, lineHeight: 46 },
  title: { fontFamily: fonts.serif, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: fonts.serif, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: fonts.sans, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fonts.sansSemibold, fontSize: 16, lineHeight: 24 },
  caption: { fontFamily: fonts.sans, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.sansMedium, fontSize: 14, lineHeight: 20 },
  badge: { fontFamily: fonts.sansSemibold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.sansMedium, fontSize: 11, lineHeight: 14 },
  /** Of the three families, only Space Mono has the rupee sign. */
  amount: { fontFamily: fonts.mono, fontSize: 16, lineHeight: 24 },
  reference: { fontFamily: fonts.mono, fontSize: 28, lineHeight: 38, letterSpacing: 3 },
  overline: {
    fontFamily: fonts.mono,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radii = { small: 8, control: 12, photo: 14, card: 16, sheet: 28, round: 999 } as const;

export const sizes = { touchTarget: 44, input: 48, button: 52, tabBar: 62, icon: 20 } as const;

export const PORTRAIT_ASPECT_RATIO = 3 / 4;
export const MOTION_DURATION_MS = 200;
