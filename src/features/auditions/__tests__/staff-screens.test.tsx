import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAssignment, buildAudition } from '@test/factories/auditions';
import { buildModel } from '@test/factories/models';
import { buildUser } from '@test/factories/users';
import { createPage } from '@test/fakes/api';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

async function renderStaffApp(url, routes) {
  const { api } = await renderApp({
    url,
    user: buildUser('staff'),
    routes: { 'GET /auditions/bridal': buildAudition(), ...routes },
  });
  return api;
}

async function waitForBodies(api, route) {
  await waitFor(() => expect(api.getRequests(route)).not.toEqual([]));
  return api.getRequests(route).map((request) => request.body);
}

test('the edit form sends only the changed fields', async () => {
  const route = 'PATCH /auditions/bridal';
  const api = await renderStaffApp('/staff/auditions/bridal/edit', { [route]: buildAudition() });

  fireEvent.changeText(await screen.findByLabelText('Place'), 'Juhu');
  await pressButton('Save changes');

  expect(await waitForBodies(api, route)).toEqual([{ place: 'Juhu' }]);
});

test('adding models skips one that is already assigned', async () => {
  const ira = buildModel({ id: 'ira', displayName: 'Ira Menon' });
  const api = await renderStaffApp('/staff/auditions/bridal', {
    'GET /models': createPage([ira, buildModel()]),
    'POST /assignments': buildAssignment(),
  });

  await pressButton('Add models');
  fireEvent.press(await screen.findByText('Ira Menon'));
  fireEvent.press(screen.getAllByText('Meher Sethi').at(-1));
  await pressButton('Add 1 model');

  expect(await waitForBodies(api, 'POST /assignments')).toEqual([
    { auditionId: 'bridal', modelId: 'ira' },
  ]);
});

test('staff record an answer for a model', async () => {
  const route = 'PATCH /assignments/assignment';
  const api = await renderStaffApp('/staff/auditions/bridal', { [route]: buildAssignment() });

  fireEvent.press(await screen.findByText('Meher Sethi'));
  await pressButton('Mark as attending');

  expect(await waitForBodies(api, route)).toEqual([{ response: 'attending' }]);
});

test('cancelling the confirmation deletes nothing', async () => {
  const route = 'DELETE /auditions/bridal';
  const api = await renderStaffApp('/staff/auditions/bridal', { [route]: undefined });

  await pressButton('Delete audition');
  await pressButton('Cancel');

  expect(await screen.findByText('Bridal couture casting')).toBeOnTheScreen();
  expect(api.getRequests(route)).toEqual([]);
});
