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
