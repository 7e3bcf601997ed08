import { insertLink, normalizeLink, toggleEmphasis } from '../formatting';

/** `‹` and `›` mark the selection. */
function parseSelection(notation) {
  return {
    text: notation.replace(/[‹›]/g, ''),
    selection: { start: notation.indexOf('‹'), end: notation.indexOf('›') - 1 },
  };
}

describe('toggleEmphasis', () => {
  test.each([
    ['wraps the selection', 'raw ‹silk› sari', 'raw **‹silk›** sari'],
    ['leaves spaces outside the markers', 'raw‹ silk ›sari', 'raw **‹silk›** sari'],
    ['wraps the word at the caret', 'raw si‹›lk sari', 'raw **‹silk›** sari'],
    ['opens a pair between words', 'raw ‹›', 'raw **‹›**'],
    ['removes an empty pair', 'raw **‹›**', 'raw ‹›'],
    ['removes surrounding markers', 'raw **‹silk›**', 'raw ‹silk›'],
    ['removes selected markers', 'raw ‹**silk**›', 'raw ‹silk›'],
    ['adds to italic', '*‹silk›*', '***‹silk›***'],
    ['leaves mid-word punctuation outside', '‹hand-›woven', '**‹hand›**-woven'],
    ['wraps each line', '‹silk\n\ncotton›', '**‹silk**\n\n**cotton›**'],
  ])('bold %s', (_name, input, expected) => {
    expect(toggleEmphasis(parseSelection(input), 'bold')).toEqual(parseSelection(expected));
  });

  test.each([
    ['adds to bold', '**‹silk›**', '***‹silk›***'],
    ['is removed from bold italic', '***‹silk›***', '**‹silk›**'],
  ])('italic %s', (_name, input, expected) => {
    expect(toggleEmphasis(parseSelection(input), 'italic')).toEqual(parseSelection(expected));
  });
});

describe('normalizeLink', () => {
  test.each([
    [' example.com/lookbook ', 'https://example.com/lookbook'],
    ['desk@example.com', 'mailto:desk@example.com'],
    ['http://example.com', 'http://example.com'],
    ['https://example.com/Sari_(garment)', 'https://example.com/Sari_%28garment%29'],
    ['javascript:alert(1)', null],
    ['tel:+919876543210', null],
    ['our website', null],
  ])('converts "%s" to %s', (address, expected) => {
    expect(normalizeLink(address)).toBe(expected);
  });
});

describe('insertLink', () => {
  test.each([
    ['links the selection', 'see ‹the story ›now', 'see [the story](https://example.com)‹› now'],
    ['uses the address without a selection', 'see ‹›', 'see [example.com](https://example.com)‹›'],
  ])('%s', (_name, input, expected) => {
    expect(insertLink(parseSelection(input), 'https://example.com')).toEqual(
      parseSelection(expected),
    );
  });
});
