import { openSync, type Font } from 'fontkit';

const fontsByPath = new Map<string, Font>();

/** Parses the single-font file at `path` on first use. */
export function openFont(path: string): Font {
  const font = fontsByPath.get(path) ?? (openSync(path) as Font);
  fontsByPath.set(path, font);
  return font;
}
