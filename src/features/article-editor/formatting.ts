import { isAllowedLink } from '@/features/insider/links';
import { EMPHASIS_MARKERS, type Emphasis } from './markup';

export interface TextSelection {
  start: number;
  end: number;
}

export interface SelectedText {
  text: string;
  selection: TextSelection;
}

const EMAIL_PATTERN = /^[^\s@/:]+@[^\s@/:]+\.[^\s@/:]+$/;
const HOST_PATTERN = /^[^\s@/:.]+(\.[^\s@/:.]+)+(:\d+)?([/?#]|$)/;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{M}\p{N}]/u;

function getMatchLength(text: string, pattern: RegExp): number {
  return pattern.exec(text)?.[0].length ?? 0;
}

/** Expands a caret to the word around it. */
function expandCaret({ text, selection }: SelectedText): TextSelection {
  if (selection.start < selection.end) return selection;
  return {
    start: selection.start - getMatchLength(text.slice(0, selection.start), /[^\s*[\]]*$/),
    end: selection.end + getMatchLength(text.slice(selection.end), /^[^\s*[\]]*/),
  };
}

/** Markdown ignores a marker next to whitespace, or punctuation in the middle of a word. */
function trimForMarkers(text: string, { start, end }: TextSelection): TextSelection {
  const leadingPattern = WORD_CHARACTER_PATTERN.test(text.charAt(start - 1))
    ? /^[\s\p{P}\p{S}]*/u
    : /^[\s*]*/;
  const trailingPattern = WORD_CHARACTER_PATTERN.test(text.charAt(end))
    ? /[\s\p{P}\p{S}]*$/u
    : /[\s*]*$/;
  const trimmedStart = start + getMatchLength(text.slice(start, end), leadingPattern);
  return {
    start: trimmedStart,
    end: end - getMatchLength(text.slice(trimmedStart, end), trailingPattern),
  };
}

function toggleMarker({ text, selection }: SelectedText, emphasis: Emphasis): SelectedText {
  const { start, end } = trimForMarkers(text, selection);
  const [before, content, after] = [text.slice(0, start), text.slice(start, end), text.slice(end)];
  const marker = EMPHASIS_MARKERS[emphasis];
  const asteriskCount = Math.min(getMatchLength(before, /\**$/), getMatchLength(after, /^\**/));
  const isApplied = emphasis === 'bold' ? asteriskCount >= 2 : asteriskCount % 2 === 1;

  const prefix = isApplied ? before.slice(0, -marker.length) : before + marker;
  const suffix = isApplied ? after.slice(marker.length) : marker + after;
  return {
    text: prefix + content + suffix,
    selection: { start: prefix.length, end: prefix.length + content.length },
  };
}

/** Adds or removes the markers around each selected line, because a line may be a list item. */
export function toggleEmphasis(input: SelectedText, emphasis: Emphasis): SelectedText {
  const { start, end } = expandCaret(input);
  const lines = [...input.text.slice(start, end).matchAll(/\S.*/g)];
  if (lines.length === 0)
    return toggleMarker({ ...input, selection: { start: end, end } }, emphasis);

  let { text } = input;
  const selections: TextSelection[] = [];
  for (const line of lines) {
    const lineStart = start + line.index + text.length - input.text.length;
    const result = toggleMarker(
      { text, selection: { start: lineStart, end: lineStart + line[0].length } },
      emphasis,
    );
    text = result.text;
    selections.push(result.selection);
  }
  return {
    text,
    selection: {
      start: Math.min(...selections.map((selection) => selection.start)),
      end: Math.max(...selections.map((selection) => selection.end)),
    },
  };
}

/** Adds the scheme to `example.com` or `name@example.com`. Returns `null` for a disallowed link. */
export function normalizeLink(address: string): string | null {
  const trimmedAddress = address.trim();
  if (EMAIL_PATTERN.test(trimmedAddress)) return `mailto:${trimmedAddress}`;
  if (HOST_PATTERN.test(trimmedAddress)) return normalizeLink(`https://${trimmedAddress}`);
  if (!isAllowedLink(trimmedAddress)) return null;
  // These characters would end the link's markers early.
  return trimmedAddress.replace(
    /[()[\]*\\]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** Links the first line of the selection. With nothing selected, the address is the link's text. */
export function insertLink(input: SelectedText, link: string): SelectedText {
  const { start, end } = expandCaret(input);
  const line = /\S(.*\S)?/.exec(input.text.slice(start, end));
  const labelStart = start + (line?.index ?? 0);
  const label = line?.[0] ?? link.replace(/^(https?:\/\/|mailto:)/i, '');

  const prefix = `${input.text.slice(0, labelStart)}[${label.replace(/[[\]]/g, '\\$&')}](${link})`;
  return {
    text: prefix + input.text.slice(labelStart + (line?.[0].length ?? 0)),
    selection: { start: prefix.length, end: prefix.length },
  };
}
