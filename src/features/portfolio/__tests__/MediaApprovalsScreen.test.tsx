import { act, screen, waitFor } from '@testing-library/react-native';
import { buildMedia, buildModel } from '@test/factories/models';
import { buildUser } from '@test/factories/users';
import { createPage } from '@test/fakes/api';
import { getLatestSocket } from '@test/fakes/socket';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const QUEUE_ROUTE = 'GET /media/pending';

function createQueue(...mediaIds) {
  const media = mediaIds.map((id) => buildMedia(id, { status: 'pending' }));
  return createPage(media.length > 0 ? [{ model: buildModel(), media }] : []);
}

function openQueue(routes) {
  return renderApp({ url: '/staff/media-approvals', user: buildUser('staff'), routes });
}

test.each([
  ['Approve', 'approved'],
  ['Reject', 'rejected'],
])('%s sets the status to %s', async (action, status) => {
  const { api } = await openQueue({
    [QUEUE_ROUTE]: createQueue('first'),
    'PATCH /media/first': buildMedia('first', { status }),
  });

  await pressButton(`${action} Meher Sethi’s photo`);

  await waitFor(() =>
    expect(api.getRequests('PATCH /media/first')).toMatchObject([{ body: { status } }]),
  );
});

test('Approve all sends the ids on screen', async () => {
  const route = 'POST /models/meher/media-approvals';
  const { api } = await openQueue({ [QUEUE_ROUTE]: createQueue('a', 'b'), [route]: undefined });

  await pressButton('Approve all for Meher Sethi');

  await waitFor(() =>
    expect(api.getRequests(route)).toMatchObject([{ body: { mediaIds: ['a', 'b'] } }]),
  );
});

test('a decision made offline is marked and cannot be repeated', async () => {
  await openQueue({ [QUEUE_ROUTE]: createQueue('first') });

  await pressButton('Approve Meher Sethi’s photo');

  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reject Meher Sethi’s photo' })).toBeDisabled();
});

test('the button of a decision made offline names that decision', async () => {
  await openQueue({ [QUEUE_ROUTE]: createQueue('first') });

  await pressButton('Reject Meher Sethi’s photo');

  expect(await screen.findByText('Rejected')).toBeOnTheScreen();
});

test('a queued Approve all marks each item as approved', async () => {
  await openQueue({ [QUEUE_ROUTE]: createQueue('a', 'b') });

  await pressButton('Approve all for Meher Sethi');

  expect(await screen.findAllByText('Approved')).toHaveLength(2);
});

test('Approve all is hidden once its approvals are queued', async () => {
  await openQueue({ [QUEUE_ROUTE]: createQueue('a', 'b') });

  await pressButton('Approve all for Meher Sethi');

  expect(await screen.findAllByText('Waiting to send')).toHaveLength(2);
  expect(screen.queryByText('Approve all')).toBeNull();
});

test('media:pending refreshes the queue', async () => {
  const { api } = await openQueue({ [QUEUE_ROUTE]: createQueue() });
  await screen.findByText('Nothing to approve');
  api.on(QUEUE_ROUTE, createQueue('new'));

  act(() => void getLatestSocket().emit('media:pending', { mediaId: 'new', modelId: 'meher' }));

  expect(await screen.findByText('1 upload')).toBeOnTheScreen();
});
