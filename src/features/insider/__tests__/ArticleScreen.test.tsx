import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildArticle } from '@test/factories/articles';
import { createPage, createProblem } from '@test/fakes/api';
import { renderApp } from '@test/render-app';

async function openParagraph(spans) {
  const article = buildArticle({ body: [{ type: 'paragraph', spans }] });
  await renderApp({ url: '/articles/silk', routes: { 'GET /articles/silk': article } });
}

test('text that looks like HTML displays as typed', async () => {
  const text = `<b>5 < 6</b> &amp; "R&D" isn't छवि 🎬`;

  await openParagraph([{ text }]);

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a link opens its exact URL', async () => {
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

test('a 404 shows the unavailable state', async () => {
  await renderApp({
    url: '/articles/silk',
    routes: { 'GET /articles/silk': createProblem(404, 'Not found') },
  });

  expect(await screen.findByText('This story isn’t available')).toBeOnTheScreen();
});

test('More from Insider lists the next three articles, wrapping to the newest', async () => {
  const articles = ['a', 'b', 'c', 'silk', 'e'].map((id) =>
    buildArticle({ id, title: id === 'silk' ? 'Silk' : `Story ${id}` }),
  );
  const routes = { 'GET /articles': createPage(articles), 'GET /articles/silk': articles[3] };

  await renderApp({ url: '/articles/silk', routes });

  const titles = (await screen.findAllByText(/^Story /)).map((text) => text.props.children);
  expect(titles).toEqual(['Story e', 'Story a', 'Story b']);
});
