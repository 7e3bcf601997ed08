import { getContractProperties } from '@test/openapi';
import { EMPTY_CONTENT, toArticleContent, toFormValues } from '../article-content';
import { articleFormSchema, createBlock, MAX_BLOCK_COUNT } from '../article-form-schema';

function convertBlocks(blocks) {
  return toArticleContent({ ...toFormValues(EMPTY_CONTENT), blocks }).body;
}

test('every block type survives a round trip', () => {
  const spans = [{ text: 'Raw ' }, { text: 'silk', bold: true }, { text: ' & <zari>' }];
  const body = [
    { type: 'heading', spans },
    { type: 'paragraph', spans },
    { type: 'quote', spans, attribution: 'Meher' },
    { type: 'list', ordered: true, items: [spans, spans] },
    { type: 'list', ordered: false, items: [spans] },
    { type: 'image', imageId: 'photo', caption: 'A *plain* caption' },
  ];

  expect(toArticleContent(toFormValues({ ...EMPTY_CONTENT, body })).body).toEqual(body);
});

test('an untouched block keeps spans that Markdown cannot express', () => {
  const body = [{ type: 'paragraph', spans: [{ text: 'Silk: ', bold: true }, { text: 'raw' }] }];

  expect(toArticleContent(toFormValues({ ...EMPTY_CONTENT, body }), body).body).toEqual(body);
});

test('empty blocks are dropped', () => {
  const blocks = [createBlock('paragraph', { text: ' \n' }), createBlock('image')];

  expect(convertBlocks(blocks)).toEqual([]);
});

test('a saved list opens with a blank line between its items', () => {
  const body = [{ type: 'list', ordered: false, items: [[{ text: 'Tee' }], [{ text: 'Jeans' }]] }];

  expect(toFormValues({ ...EMPTY_CONTENT, body }).blocks[0].text).toBe('Tee\n\nJeans');
});

test('blank lines in a list make no items', () => {
  expect(convertBlocks([createBlock('bulletList', { text: 'Tee\n\n Jeans \n' })])).toEqual([
    { type: 'list', ordered: false, items: [[{ text: 'Tee' }], [{ text: 'Jeans' }]] },
  ]);
});

test('the form’s limits match the contract', () => {
  const { title, body } = getContractProperties('ArticleChanges');

  expect(articleFormSchema.shape.title.maxLength).toBe(title.maxLength);
  expect(MAX_BLOCK_COUNT).toBe(body.maxItems);
});
