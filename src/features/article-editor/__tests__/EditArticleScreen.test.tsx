import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildArticle, buildArticleImage } from '@test/factories/articles';
import { buildUser } from '@test/factories/users';
import { createPage, createProblem } from '@test/fakes/api';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { useLocalDraftStore } from '../local-drafts';

const PATCH_ROUTE = 'PATCH /articles/silk';
const FIRST_BLOCK = 'Paragraph, block 1';
const PARAGRAPH = { type: 'paragraph', spans: [{ text: 'First' }] };
const HEADING = { type: 'heading', spans: [{ text: 'Second' }] };

beforeEach(() => useLocalDraftStore.setState({ drafts: [] }));

async function openEditor(article = buildArticle(), user = buildUser('staff')) {
  const app = await renderApp({
    url: '/staff/articles/silk',
    user,
    routes: {
      'GET /articles': createPage([]),
      'POST /articles': article,
      'GET /articles/silk': article,
      [PATCH_ROUTE]: article,
    },
  });
  await screen.findByLabelText('Headline');
  return app;
}

async function saveAndGetBody({ api }) {
  await pressButton('Save changes');
  await waitFor(() => expect(api.getRequests(PATCH_ROUTE)).toHaveLength(1));
  return api.getRequests(PATCH_ROUTE)[0].body;
}

test('a save sends only the changed fields', async () => {
  const app = await openEditor();

  fireEvent.changeText(screen.getByLabelText('Headline'), 'Silk');

  expect(await saveAndGetBody(app)).toEqual({ title: 'Silk' });
});

test('the toolbar wraps the selection', async () => {
  await openEditor();
  const input = screen.getByLabelText(FIRST_BLOCK);
  fireEvent(input, 'focus');
  fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 3, end: 8 } } });

  await pressButton('Bold');

  expect(input).toHaveDisplayValue('We **began** before sunrise.');
});

test('a moved block is saved in its new position', async () => {
  const app = await openEditor(buildArticle({ body: [PARAGRAPH, HEADING] }));

  await pressButton('Move block 2 up');

  expect(await saveAndGetBody(app)).toEqual({ body: [HEADING, PARAGRAPH] });
});

test('a removed block is omitted from the saved body', async () => {
  const app = await openEditor(buildArticle({ body: [PARAGRAPH, HEADING] }));

  await pressButton('Options for block 1');
  await pressButton('Remove block');
  await pressButton('Remove');

  expect(await saveAndGetBody(app)).toEqual({ body: [HEADING] });
});

test('a block keeps its text when its type changes', async () => {
  const app = await openEditor();

  await pressButton('Options for block 1');
  await pressButton('Change to heading');

  expect(await saveAndGetBody(app)).toEqual({
    body: [{ type: 'heading', spans: [{ text: 'We began before sunrise.' }] }],
  });
});

test('publishing without a cover names what is missing and sends nothing', async () => {
  const { api } = await openEditor(buildArticle({ published: false, cover: null }));

  await pressButton('Publish');

  expect(await screen.findByText('A published article needs a cover')).toBeOnTheScreen();
  expect(api.getRequests(PATCH_ROUTE)).toEqual([]);
});

test('a refused save shows the reason and keeps the input', async () => {
  const { api } = await openEditor();
  api.on(PATCH_ROUTE, createProblem(422, 'This photo is no longer available. Add it again.'));
  fireEvent.changeText(screen.getByLabelText(FIRST_BLOCK), 'Rewritten');

  await pressButton('Save changes');

  expect(await screen.findByText(/no longer available/)).toBeOnTheScreen();
  expect(screen.getByLabelText(FIRST_BLOCK)).toHaveDisplayValue('Rewritten');
});

test('a failed upload can be retried', async () => {
  const app = await openEditor();
  const { requests } = app.device.uploader;
  await pressButton('Replace cover');
  await waitFor(() => expect(requests).toHaveLength(1));
  await act(async () => requests[0].fail());

  await pressButton('Retry');
  await waitFor(() => expect(requests).toHaveLength(2));
  await act(async () => requests[1].respond(201, buildArticleImage('new-cover')));
  await screen.findByText('Unsaved, kept on this phone');

  expect(await saveAndGetBody(app)).toEqual({ coverImageId: 'new-cover' });
});

test('an upload error replaces the missing-cover error', async () => {
  const { device } = await openEditor(buildArticle({ published: false, cover: null }));
  await pressButton('Publish');
  await screen.findByText('A published article needs a cover');
  await pressButton('Choose cover');
  await waitFor(() => expect(device.uploader.requests).toHaveLength(1));

  await act(async () => device.uploader.requests[0].fail());

  expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
  expect(screen.queryByText('A published article needs a cover')).toBeNull();
});

describe('a local draft', () => {
  async function editAndUnmount() {
    const { unmount } = await openEditor();
    fireEvent.changeText(screen.getByLabelText(FIRST_BLOCK), 'Rewritten');
    unmount();
  }

  test('is restored when the editor reopens', async () => {
    await editAndUnmount();

    await openEditor();

    expect(screen.getByLabelText(FIRST_BLOCK)).toHaveDisplayValue('Rewritten');
  });

  test('is hidden from another account', async () => {
    await editAndUnmount();

    await openEditor(buildArticle(), buildUser('admin'));

    expect(screen.getByLabelText(FIRST_BLOCK)).toHaveDisplayValue('We began before sunrise.');
  });

  test('shows a warning when a colleague has saved since', async () => {
    await editAndUnmount();

    await openEditor(buildArticle({ updatedAt: '2027-02-09T10:00:00+05:30' }));

    expect(await screen.findByText(/A colleague has edited/)).toBeOnTheScreen();
  });

  test('is deleted once it is saved', async () => {
    const app = await openEditor();
    fireEvent.changeText(screen.getByLabelText(FIRST_BLOCK), 'Rewritten');

    await saveAndGetBody(app);

    await waitFor(() => expect(useLocalDraftStore.getState().drafts).toEqual([]));
  });
});
