import { formatMarkup, parseMarkup } from '../markup';

const LINK = 'https://example.com/a_b?c=1&d=%20';

describe('parseMarkup', () => {
  test.each([
    ['a **bold** word', [{ text: 'a ' }, { text: 'bold', bold: true }, { text: ' word' }]],
    ['*छवि*।', [{ text: 'छवि', italic: true }, { text: '।' }]],
    ['***both***', [{ text: 'both', bold: true, italic: true }]],
    [`[**here**](${LINK})`, [{ text: 'here', bold: true, link: LINK }]],
    ['<i **bold** i>', [{ text: '<i ' }, { text: 'bold', bold: true }, { text: ' i>' }]],
  ])('reads the markers in %s', (markup, expected) => {
    expect(parseMarkup(markup)).toEqual(expected);
  });

  test.each([
    '<b>5 < 6</b> &amp; "R&D" isn’t \'new\'',
    'छवि 🎬 👩🏽‍🎤',
    '@_meher_ and __init__',
    '`code`, ~~struck~~ and ![alt](x)',
    '# 1. not a heading',
    'a 5* hotel, 2*3*4 ft, 2 * 3 * 4',
    'C:\\shoots\\\\day_1 ¯\\_(ツ)_/¯',
    '50%60; off',
    'https://example.com and <https://example.com>',
    'two spaces  \n  then a line',
    '[1](see below) [call](tel:123) [run](javascript:alert(1))',
  ])('keeps %j as typed', (text) => {
    expect(parseMarkup(text)).toEqual([{ text }]);
  });
});

describe('formatMarkup', () => {
  test.each([
    'plain, with a 5* hotel [sic]',
    '**bold with *italic* inside**',
    `*see [the **full** story](${LINK}) now*`,
  ])('returns %s as the writer typed it', (markup) => {
    expect(formatMarkup(parseMarkup(markup))).toBe(markup);
  });

  test.each([
    [[{ text: '**not bold**' }]],
    [[{ text: `[not a link](${LINK})` }]],
    [[{ text: 'ends with \\' }, { text: 'bold\\', bold: true }]],
    [[{ text: 'a \\* b' }, { text: '5*', italic: true }]],
  ])('escapes literal markers in %j', (spans) => {
    expect(parseMarkup(formatMarkup(spans))).toEqual(spans);
  });
});
