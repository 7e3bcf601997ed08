/** Colours for mail, pages and PDFs. They match the app's theme. */
export const brandColors = {
  canvas: '#111013',
  surface: '#1B1A1F',
  input: '#232228',
  border: '#2E2D32',
  textPrimary: '#F6F2EC',
  textSecondary: '#B8B3BC',
  textMuted: '#98939E',
  accent: '#F2A33A',
  onAccent: '#1C1204',
  success: '#62D196',
  danger: '#FF8279',
} as const;

/** The logo mark's geometry, in a 64 × 80 view box. The arch is stroked; the rest is filled. */
export const logoMark = {
  archPath:
    'M6 77V38c0-7 3-10 7-11 0-7 4-11 9-11 2-6 6-8 10-13 4 5 8 7 10 13 5 0 9 4 9 11 4 1 7 4 7 11v39z',
  figurePath: 'M17 77c0-14 6-21 15-21s15 7 15 21zM24 42a8 8 0 1 0 16 0a8 8 0 1 0-16 0z',
} as const;

export const APP_URL_SCHEME = 'chhavi';
