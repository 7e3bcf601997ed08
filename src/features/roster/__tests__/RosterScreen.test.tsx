import { fireEvent, screen } from '@testing-library/react-native';
import { buildModel } from '@test/factories/models';
import { createPage } from '@test/fakes/api';
import { renderApp } from '@test/render-app';

const meher = buildModel();
const kabir = buildModel({ id: 'kabir', displayName: 'Kabir Rao', division: 'men', heightCm: 182 });

function listModels({ query }) {
  return createPage(
    [meher, kabir]
      .filter((model) => !query.division || model.division === query.division)
      .filter((model) => model.displayName.includes(query.search ?? '')),
  );
}

const routes = { 'GET /models': listModels };

test('a division chip shows only that division’s models', async () => {
  await renderApp({ routes });

  fireEvent.press(await screen.findByRole('radio', { name: 'Men' }));

  expect(await screen.findByText('Kabir Rao')).toBeOnTheScreen();
  expect(screen.queryByText('Meher Sethi')).toBeNull();
});

test('a search covers every division', async () => {
  await renderApp({ routes });

  fireEvent.changeText(await screen.findByLabelText('Search by name'), ' Kabir ');

  expect(await screen.findByText('Kabir Rao')).toBeOnTheScreen();
});

test('a pressed heart offers to remove the model', async () => {
  await renderApp({ routes });

  fireEvent.press(await screen.findByLabelText('Add Meher Sethi to shortlist'));

  expect(screen.getByLabelText('Remove Meher Sethi from shortlist')).toBeOnTheScreen();
});

test('a pressed heart adds to the count on the Shortlist tab', async () => {
  await renderApp({ routes });

  fireEvent.press(await screen.findByLabelText('Add Meher Sethi to shortlist'));

  expect(screen.getByRole('tab', { name: 'Shortlist, 1' })).toBeOnTheScreen();
});

test('Retry loads the roster after a failure', async () => {
  const { api } = await renderApp();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.on('GET /models', listModels);

  fireEvent.press(retryButton);

  expect(await screen.findByText('Meher Sethi')).toBeOnTheScreen();
});
