import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildArticle } from '@test/factories/articles';
import { createPage, createProblem, throwNetworkError } from '@test/fakes/api';
import { renderApp } from '@test/render-app';
import type { ArticleSpan } from '../types';

const silk = buildArticle();
const newFaces = buildArticle({ id: 'faces', title: 'Five new faces', category: 'news' });

function listArticles({ query }: { query: { category?: string } }): unknown {
  return createPage(
    [silk, newFaces].filter(({ category }) => !query.category || category === query.category),
  );
}

async function openParagraph(spans: ArticleSpan[]): Promise<void> {
  const article = buildArticle({ body: [{ type: 'paragraph', spans }] });
  await renderApp({ url: '/articles/silk', routes: { 'GET /articles/silk': article } });
}

test('a story shows the agency’s date, whatever the phone’s time zone', async () => {
  await renderApp({ url: '/insider', routes: { 'GET /articles': listArticles } });

  expect(await screen.findByText('Editorial · 8 Feb 2027')).toBeOnTheScreen();
});

test('a chip shows only its category', async () => {
  await renderApp({ url: '/insider', routes: { 'GET /articles': listArticles } });

  fireEvent.press(await screen.findByRole('radio', { name: 'News' }));

  expect(await screen.findByText('Five new faces')).toBeOnTheScreen();
  expect(screen.queryByText('The weight of silk')).toBeNull();
});

describe('paging', () => {
  const firstPage = { items: [silk], nextCursor: 'second' };

  test('the end of the list loads older stories', async () => {
    const listPages = ({ query }) =>
      query.cursor === 'second' ? createPage([newFaces]) : firstPage;

    await renderApp({ url: '/insider', routes: { 'GET /articles': listPages } });

    expect(await screen.findByText('Five new faces')).toBeOnTheScreen();
    expect(screen.getByText('The weight of silk')).toBeOnTheScreen();
  });

  test('a page that failed to load can be retried', async () => {
    const failSecondPage = ({ query }) => (query.cursor ? throwNetworkError() : firstPage);
    const { api } = await renderApp({
      url: '/insider',
      routes: { 'GET /articles': failSecondPage },
    });
    const retryButton = await screen.findByRole('button', { name: 'Couldn’t load more. Retry' });
    api.on('GET /articles', createPage([newFaces]));

    fireEvent.press(retryButton);

    expect(await screen.findByText('Five new faces')).toBeOnTheScreen();
  });
});

test('a story opens its article', async () => {
  await renderApp({
    url: '/insider',
    routes: { 'GET /articles': listArticles, 'GET /articles/silk': silk },
  });

  fireEvent.press(await screen.findByText('The weight of silk'));

  expect(await screen.findByText('We began before sunrise.')).toBeOnTheScreen();
});

test('text that looks like HTML displays as typed', async () => {
  const text = `<b>5 < 6</b> &amp; "R&D" isn't छवि 🎬`;

  await openParagraph([{ text }]);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a link opens its exact address', async () => {
  const link = 'https://example.com/?a=1&copy=2';
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openParagraph([{ text: 'the story', link }]);

  fireEvent.press(await screen.findByRole('link', { name: 'the story' }));

  expect(openUrl).toHaveBeenCalledWith(link);
});

test('a link with another scheme is plain text', async () => {
  await openParagraph([{ text: 'call us', link: 'tel:123' }]);

  expect(await screen.findByText('call us')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

test('an article that was taken down says so', async () => {
  await renderApp({
    url: '/articles/silk',
    routes: { 'GET /articles/silk': createProblem(404, 'Not found') },
  });

  expect(await screen.findByText('This story isn’t available')).toBeOnTheScreen();
});
