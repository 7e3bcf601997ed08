import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { buildModel } from '@test/factories/models';
import { buildUser } from '@test/factories/users';
import { createPage } from '@test/fakes/api';
import { renderApp } from '@test/render-app';
import { addToShortlist, useShortlistStore } from '@/stores/shortlist';

const ira = buildModel({ id: randomUUID(), displayName: 'Ira Menon' });
const tara = buildModel({ id: randomUUID(), displayName: 'Tara Pillai' });

function openLink(ids, user?) {
  return renderApp({
    url: `/shared-shortlist?ids=${ids.join(',')}`,
    user,
    routes: {
      'GET /models': ({ query }) =>
        createPage([ira, tara].filter(({ id }) => query.ids?.includes(id))),
    },
  });
}

function getShortlistedIds() {
  return useShortlistStore.getState().items.map((item) => item.modelId);
}

test('adds the models, in the link’s order, after those already shortlisted', async () => {
  addToShortlist(buildModel({ id: 'meher' }));
  await openLink([tara.id, ira.id]);

  fireEvent.press(await screen.findByRole('button', { name: 'Add 2 to my shortlist' }));

  expect(getShortlistedIds()).toEqual(['meher', tara.id, ira.id]);
});

test('offers only the models that are not shortlisted yet', async () => {
  addToShortlist(ira);

  await openLink([tara.id, ira.id]);

  expect(await screen.findByText('Add 1 to my shortlist')).toBeOnTheScreen();
});

test('says how many models have left the roster', async () => {
  await openLink([ira.id, randomUUID()]);

  expect(await screen.findByText(/One is no longer on our roster/)).toBeOnTheScreen();
});

test('a link whose models have all left the roster is out of date', async () => {
  await openLink([randomUUID()]);

  expect(await screen.findByText('This shortlist is out of date')).toBeOnTheScreen();
});

test('skips a truncated id', async () => {
  await openLink([ira.id, tara.id.slice(0, 9)]);

  expect(await screen.findByText('Someone picked 1 model for you.')).toBeOnTheScreen();
});

test('a link without ids shows the not-found screen', async () => {
  await openLink([]);

  expect(await screen.findByText('This link leads nowhere')).toBeOnTheScreen();
});

test('asks only for published models when staff open the link', async () => {
  const { api } = await openLink([ira.id], buildUser('staff'));

  await screen.findByText('Ira Menon');

  expect(api.getRequests('GET /models')[0].query.published).toBe(true);
});
