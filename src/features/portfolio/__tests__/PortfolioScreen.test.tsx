import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildMedia, buildModel } from '@test/factories/models';
import { buildUser } from '@test/factories/users';
import { createProblem } from '@test/fakes/api';
import { buildPickedPhoto, buildPickedVideo } from '@test/fakes/media-picker';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const PORTFOLIO = [
  buildMedia('cover'),
  buildMedia('second'),
  buildMedia('pending', { status: 'pending' }),
];

async function openPortfolio({ role = 'talent', media = PORTFOLIO, routes = {} } = {}) {
  const app = await renderApp({
    url: role === 'talent' ? '/talent/portfolio' : '/staff/models/meher/portfolio',
    user: buildUser(role),
    routes: { 'GET /models/meher': buildModel({ media }), ...routes },
  });
  await screen.findByRole('button', { name: 'Add photos or videos' });
  return app;
}

async function runTileAction(label, actionName = 'activate') {
  const tile = await screen.findByLabelText(label);
  await act(async () => fireEvent(tile, 'accessibilityAction', { nativeEvent: { actionName } }));
}

async function startUpload({ uploader }) {
  await pressButton('Add photos or videos');
  await waitFor(() => expect(uploader.requests).toHaveLength(1));
  return uploader.requests[0];
}

describe('managing items', () => {
  test('marks the cover and a pending item', async () => {
    await openPortfolio();

    expect(screen.getByLabelText('Photo 1 of 3, Cover')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo 3 of 3, Pending')).toBeOnTheScreen();
  });

  test('offers talent neither the cover nor approval for a pending item', async () => {
    await openPortfolio();

    await runTileAction('Photo 3 of 3, Pending');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Set as cover|Approve/ })).toBeNull();
  });

  test('a screen reader can reorder without dragging', async () => {
    const route = 'PUT /models/meher/media-order';
    const { api } = await openPortfolio({ routes: { [route]: undefined } });

    await runTileAction('Photo 2 of 3', 'moveEarlier');

    await waitFor(() =>
      expect(api.getRequests(route)).toMatchObject([
        { body: { mediaIds: ['second', 'cover', 'pending'] } },
      ]),
    );
  });

  test('an order chosen offline stays on screen', async () => {
    const { api } = await openPortfolio();
    api.isOffline = true;

    await runTileAction('Photo 1 of 3, Cover', 'moveLater');

    await screen.findByText('1 change waiting to send.');
    expect(screen.getByLabelText('Photo 2 of 3, Cover')).toBeOnTheScreen();
  });

  test('deletes an item only after confirmation', async () => {
    const route = 'DELETE /media/second';
    const { api } = await openPortfolio({ routes: { [route]: undefined } });
    await runTileAction('Photo 2 of 3');
    await pressButton('Delete');
    expect(api.getRequests(route)).toHaveLength(0);

    await pressButton('Delete photo');

    await waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
  });

  test('shows the server’s reason for refusing a cover', async () => {
    const problem = createProblem(422, 'That item is no longer in the portfolio.');
    await openPortfolio({ routes: { 'PATCH /models/meher': problem } });

    await runTileAction('Photo 2 of 3');
    await pressButton('Set as cover');

    expect(await screen.findByText('That item is no longer in the portfolio.')).toBeOnTheScreen();
  });

  test.each([
    ['talent', /^Waiting for the agency’s approval/],
    ['staff', /^Waiting for your approval/],
  ])('tells %s who approves a pending item', async (role, expected) => {
    await openPortfolio({ role });

    await runTileAction('Photo 3 of 3, Pending');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('staff approve the pending items in one tap', async () => {
    const route = 'POST /models/meher/media-approvals';
    const { api } = await openPortfolio({ role: 'staff', routes: { [route]: undefined } });

    await pressButton('Approve');

    await waitFor(() =>
      expect(api.getRequests(route)).toMatchObject([{ body: { mediaIds: ['pending'] } }]),
    );
  });
});

describe('adding items', () => {
  test('a refused upload shows the server’s reason and no promise to upload later', async () => {
    const { device } = await openPortfolio();
    const request = await startUpload(device);
    await act(async () => request.respond(422, { status: 422, detail: 'This photo is damaged.' }));

    await runTileAction('Draft photo, not accepted');

    expect(screen.getByText('This photo is damaged.')).toBeOnTheScreen();
    expect(screen.queryByText(/until it uploads/)).toBeNull();
  });

  test('shows an upload’s progress', async () => {
    const { device } = await openPortfolio();
    const request = await startUpload(device);

    act(() => request.onProgress(0.64));

    expect(screen.getByLabelText('Draft photo, uploading, 64%')).toBeOnTheScreen();
  });

  test('replaces the draft with the pending item, even if the refetch fails', async () => {
    const { device, api } = await openPortfolio();
    const request = await startUpload(device);
    api.isOffline = true;

    await act(async () => request.respond(201, buildMedia('new', { status: 'pending' })));

    expect(await screen.findByLabelText('Photo 4 of 4, Pending')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Draft/)).toBeNull();
  });

  test('one tap retries a failed upload', async () => {
    const { device } = await openPortfolio();
    const request = await startUpload(device);
    await act(async () => request.fail());

    await runTileAction('Draft photo, upload failed, retry');

    await waitFor(() => expect(device.uploader.requests).toHaveLength(2));
  });

  test('a failed upload can be removed', async () => {
    const { device } = await openPortfolio();
    const request = await startUpload(device);
    await act(async () => request.fail());

    await pressButton('Options for this draft photo');
    await pressButton('Remove draft');

    await waitFor(() => expect(screen.queryByLabelText(/^Draft/)).toBeNull());
  });

  test('names the file that is refused and uploads the rest', async () => {
    const { device } = await openPortfolio();
    device.mediaPicker.selection = [buildPickedVideo(75), buildPickedPhoto()];

    const request = await startUpload(device);

    expect(screen.getByText(/^File 1 of 2: This video is 75 seconds long/)).toBeOnTheScreen();
    expect(request.fields.kind).toBe('photo');
  });

  test('queues only as many files as there are free slots', async () => {
    const media = Array.from({ length: 59 }, (_, index) => buildMedia(`item-${index}`));
    const { device } = await openPortfolio({ media });
    device.mediaPicker.selection = [buildPickedPhoto('a'), buildPickedPhoto('b')];

    await startUpload(device);

    expect(screen.getByText(/so we left out 1 file/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add photos or videos' })).toBeDisabled();
  });
});
