import { Lexer, type MarkedToken, type Token } from 'marked';
import { isAllowedLink } from '@/features/insider/links';
import type { ArticleSpan } from '@/features/insider/types';

/*
 * The editor's markup is the toolbar's three Markdown markers: **bold**, *italic* and [text](link).
 * Markdown's other syntax is masked as `%{character code};` during parsing, so it stays as typed.
 */

type SpanStyle = Omit<ArticleSpan, 'text'>;

export const EMPHASIS_MARKERS = { bold: '**', italic: '*' } as const;
export type Emphasis = keyof typeof EMPHASIS_MARKERS;

/** An escaped marker or backslash, other Markdown syntax, or an asterisk between digits (2*3*4). */
const LITERAL_PATTERN = /\\(?:[*[\]]|\\(?=\\*[*[\]]))|[\\%<>&!_`]|(?<=\d)\*(?=\d)/g;

function maskLiterals(markup: string): string {
  return markup.replace(LITERAL_PATTERN, (match) => `%${match.charCodeAt(match.length - 1)};`);
}

function unmaskLiterals(text: string): string {
  return text.replace(/%(\d+);/g, (_match, code: string) => String.fromCharCode(Number(code)));
}

function toSpans(tokens: Token[], style: SpanStyle): ArticleSpan[] {
  return (tokens as MarkedToken[]).flatMap((token) => {
    if (token.type === 'strong') return toSpans(token.tokens, { ...style, bold: true });
    if (token.type === 'em') return toSpans(token.tokens, { ...style, italic: true });
    if (token.type === 'link' && token.text && !token.title) {
      const link = unmaskLiterals(token.href);
      if (isAllowedLink(link)) return toSpans(token.tokens, { ...style, link });
    }
    return [{ text: unmaskLiterals(token.raw), ...style }];
  });
}

function hasSameStyle(first: SpanStyle, second: SpanStyle): boolean {
  return (
    !first.bold === !second.bold && !first.italic === !second.italic && first.link === second.link
  );
}

export function parseMarkup(markup: string): ArticleSpan[] {
  const spans: ArticleSpan[] = [];
  for (const span of toSpans(Lexer.lexInline(maskLiterals(markup), { gfm: false }), {})) {
    const previousSpan = spans.at(-1);
    if (previousSpan && hasSameStyle(previousSpan, span)) previousSpan.text += span.text;
    else spans.push(span);
  }
  return spans;
}

/** Backslashes are doubled only before a marker, which may also follow the end of `text`. */
function escapeMarkers(text: string, isFollowedByMarker: boolean): string {
  const escapedText = text.replace(/(\\*)([*[\]])/g, '$1$1\\$2');
  return isFollowedByMarker ? escapedText.replace(/\\+$/, '$&$&') : escapedText;
}

function listMarkers({ bold, italic, link }: SpanStyle): [opening: string, closing: string][] {
  const markers: [string, string][] = [];
  if (link) markers.push(['[', `](${link})`]);
  if (bold) markers.push([EMPHASIS_MARKERS.bold, EMPHASIS_MARKERS.bold]);
  if (italic) markers.push([EMPHASIS_MARKERS.italic, EMPHASIS_MARKERS.italic]);
  return markers;
}

/** Counts the leading spans that carry the marker that ends with `closing`. */
function getRunLength(spans: ArticleSpan[], closing: string): number {
  const endIndex = spans.findIndex(
    (span) => !listMarkers(span).some((marker) => marker[1] === closing),
  );
  return endIndex === -1 ? spans.length : endIndex;
}

/** Wraps the longest run of a shared style first, so that markers nest instead of repeating. */
function wrapSpans(spans: ArticleSpan[], pendingClosings: string[] = []): string {
  const [firstSpan, ...otherSpans] = spans;
  if (!firstSpan) return '';
  const [run] = listMarkers(firstSpan)
    .filter(([, closing]) => !pendingClosings.includes(closing))
    .map(([opening, closing]) => ({ opening, closing, length: getRunLength(spans, closing) }))
    .sort((first, second) => second.length - first.length);
  if (!run) return firstSpan.text + wrapSpans(otherSpans, pendingClosings);

  const content = wrapSpans(spans.slice(0, run.length), [...pendingClosings, run.closing]);
  return run.opening + content + run.closing + wrapSpans(spans.slice(run.length), pendingClosings);
}

/** The inverse of `parseMarkup`. Literal markers are escaped only when they would be misread. */
export function formatMarkup(spans: ArticleSpan[]): string {
  const markup = wrapSpans(spans);
  const parsedSpans = parseMarkup(markup);
  const isUnambiguous =
    parsedSpans.length === spans.length &&
    spans.every((span, index) => {
      const parsedSpan = parsedSpans[index];
      return parsedSpan?.text === span.text && hasSameStyle(parsedSpan, span);
    });
  if (isUnambiguous) return markup;

  return wrapSpans(
    spans.map((span, index) => {
      const isFollowedByMarker = index < spans.length - 1 || listMarkers(span).length > 0;
      return { ...span, text: escapeMarkers(span.text, isFollowedByMarker) };
    }),
  );
}
