import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildModel } from '@test/factories/models';
import { createPage } from '@test/fakes/api';
import { renderApp } from '@test/render-app';
import { addToShortlist, useShortlistStore } from '@/stores/shortlist';

const meher = buildModel();
const tara = buildModel({ id: 'tara', displayName: 'Tara Pillai' });

function renderShortlist(publishedModels = [meher, tara]) {
  addToShortlist(meher, '2027-01-01T00:00:00.000Z');
  addToShortlist(tara, '2027-01-02T00:00:00.000Z');
  return renderApp({ url: '/shortlist', routes: { 'GET /models': createPage(publishedModels) } });
}

test('the tab shows the number of shortlisted models', async () => {
  await renderShortlist();

  expect(await screen.findByRole('tab', { name: 'Shortlist, 2' })).toBeOnTheScreen();
});

test('Undo restores a removed model to its position', async () => {
  await renderShortlist();
  fireEvent.press(await screen.findByLabelText('Remove Meher Sethi'));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(useShortlistStore.getState().items.map((item) => item.modelId)).toEqual(['meher', 'tara']);
});

test('a model who left the roster is left out of the enquiry', async () => {
  const push = jest.spyOn(router, 'push').mockImplementationOnce(() => undefined);
  await renderShortlist([tara]);
  await screen.findByText('Unavailable');

  fireEvent.press(screen.getByRole('button', { name: 'Enquire about all' }));

  expect(push).toHaveBeenCalledWith('/enquiries/new?modelIds=tara');
});
