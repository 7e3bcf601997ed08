import { FALLBACK_FONT_FILES, FONT_FILES } from '../fonts/font-files.js';
import { openFont } from '../fonts/open-font.js';

/** Matches the fallback fonts' x-height to that of the brand's fonts. */
const FALLBACK_SIZE_RATIO = 0.9;
const LINE_HEIGHT_RATIO = 1.25;
/** Text wraps to a second line rather than shrinking below this fraction of its size. */
const MIN_SINGLE_LINE_SCALE = 0.6;

const graphemeSegmenter = new Intl.Segmenter();

export interface TextStyle {
  font: keyof typeof FONT_FILES;
  size: number;
  color: string;
  /** In em. */
  letterSpacing?: number;
}

interface TextBox {
  x: number;
  /** The baseline of the text when it fits one line at full size. */
  baseline: number;
  width: number;
  align?: 'left' | 'right';
}

interface FontRun {
  fontFile: string;
  text: string;
}

function hasGlyphs(fontFile: string, grapheme: string): boolean {
  const font = openFont(fontFile);
  return font.glyphsForString(grapheme).every((glyph) => glyph.id !== 0);
}

/** pdfkit has no font fallback. Characters that no font covers, such as emoji, are omitted. */
function splitIntoFontRuns(text: string, style: TextStyle): FontRun[] {
  const fontFiles = [FONT_FILES[style.font], ...FALLBACK_FONT_FILES];
  const runs: FontRun[] = [];
  for (const { segment } of graphemeSegmenter.segment(text.normalize())) {
    const fontFile = fontFiles.find((candidate) => hasGlyphs(candidate, segment));
    if (!fontFile) continue;
    const lastRun = runs.at(-1);
    if (lastRun?.fontFile === fontFile) lastRun.text += segment;
    else runs.push({ fontFile, text: segment });
  }
  return runs;
}

/** Selects the run's font and returns its text options. */
function applyRunStyle(
  document: PDFKit.PDFDocument,
  run: FontRun,
  style: TextStyle,
): PDFKit.Mixins.TextOptions {
  const isFallback = run.fontFile !== FONT_FILES[style.font];
  document.font(run.fontFile, isFallback ? style.size * FALLBACK_SIZE_RATIO : style.size);
  // Letter spacing would break the conjuncts and headlines of Indian scripts.
  const characterSpacing = isFallback ? 0 : (style.letterSpacing ?? 0) * style.size;
  return { characterSpacing, baseline: 'alphabetic', lineBreak: false };
}

function measureRun(document: PDFKit.PDFDocument, run: FontRun, style: TextStyle): number {
  const options = applyRunStyle(document, run, style);
  return document.widthOfString(run.text, options);
}

function measureLine(document: PDFKit.PDFDocument, line: string, style: TextStyle): number {
  const runs = splitIntoFontRuns(line, style);
  return runs.reduce((width, run) => width + measureRun(document, run, style), 0);
}

/** Splits at the space nearest the middle; text without a space stays whole. */
function splitInHalf(text: string): string[] {
  const middle = text.length / 2;
  const [index] = [...text.matchAll(/ /g)]
    .map((match) => match.index)
    .sort((first, second) => Math.abs(first - middle) - Math.abs(second - middle));
  return index === undefined ? [text] : [text.slice(0, index), text.slice(index + 1)];
}

function drawLine(
  document: PDFKit.PDFDocument,
  line: string,
  box: TextBox,
  style: TextStyle,
): void {
  let x = box.align === 'right' ? box.x + box.width - measureLine(document, line, style) : box.x;
  for (const run of splitIntoFontRuns(line, style)) {
    const options = applyRunStyle(document, run, style);
    document.fillColor(style.color).text(run.text, x, box.baseline, options);
    x += measureRun(document, run, style);
  }
}

/** Draws `text` within `box.width`, shrinking it and then wrapping it to two lines as needed. */
export function drawText(
  document: PDFKit.PDFDocument,
  text: string,
  box: TextBox,
  style: TextStyle,
): void {
  const getFittingScale = (line: string): number => box.width / measureLine(document, line, style);
  const lines = getFittingScale(text) >= MIN_SINGLE_LINE_SCALE ? [text] : splitInHalf(text);
  const maxScale = lines.length === 1 ? 1 : MIN_SINGLE_LINE_SCALE;
  const size = style.size * Math.min(maxScale, ...lines.map(getFittingScale));
  const lineHeight = size * LINE_HEIGHT_RATIO;
  const firstBaseline = box.baseline - ((lines.length - 1) * lineHeight) / 2;
  lines.forEach((line, index) => {
    const baseline = firstBaseline + index * lineHeight;
    drawLine(document, line, { ...box, baseline }, { ...style, size });
  });
}
