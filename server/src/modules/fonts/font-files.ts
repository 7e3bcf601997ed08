import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

/** Absolute paths of the brand's fonts, by public file name. */
export const FONT_FILES = {
  'serif.ttf': resolve(
    '@expo-google-fonts/dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf',
  ),
  'sans.ttf': resolve('@expo-google-fonts/outfit/400Regular/Outfit_400Regular.ttf'),
  'sans-semibold.ttf': resolve('@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf'),
  'mono.ttf': resolve('@expo-google-fonts/space-mono/400Regular/SpaceMono_400Regular.ttf'),
};

const NOTO_SANS_SCRIPTS = [
  'bengali',
  'gujarati',
  'gurmukhi',
  'kannada',
  'malayalam',
  'oriya',
  'tamil',
  'telugu',
];

/** Absolute paths of the fonts for characters that the brand's fonts lack, in order of preference. */
export const FALLBACK_FONT_FILES = [
  resolve('@expo-google-fonts/noto-serif/600SemiBold/NotoSerif_600SemiBold.ttf'),
  resolve(
    '@expo-google-fonts/noto-serif-devanagari/600SemiBold/NotoSerifDevanagari_600SemiBold.ttf',
  ),
  ...NOTO_SANS_SCRIPTS.map((script) =>
    resolve(`@fontsource/noto-sans-${script}/files/noto-sans-${script}-${script}-600-normal.woff`),
  ),
];
