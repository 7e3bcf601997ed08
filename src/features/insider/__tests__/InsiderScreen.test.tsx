import { fireEvent, screen } from '@testing-library/react-native';
import { buildArticle } from '@test/factories/articles';
import { createPage, throwNetworkError } from '@test/fakes/api';
import { renderApp } from '@test/render-app';

const silk = buildArticle();
const newFaces = buildArticle({ id: 'faces', title: 'Five new faces', category: 'news' });

function listArticles({ query }) {
  return createPage(
    [silk, newFaces].filter(({ category }) => !query.category || category === query.category),
  );
}

test('an article shows the agency’s date, whatever the phone’s time zone', async () => {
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

  test('the end of the list loads older articles', async () => {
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

test('pressing an article opens it', async () => {
  await renderApp({
    url: '/insider',
    routes: { 'GET /articles': listArticles, 'GET /articles/silk': silk },
  });

  fireEvent.press(await screen.findByText('The weight of silk'));

  expect(await screen.findByText('We began before sunrise.')).toBeOnTheScreen();
});
