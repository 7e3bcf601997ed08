import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildMedia, buildModel } from '@test/factories/models';
import { createPage, createProblem } from '@test/fakes/api';
import { activePlayers } from '@test/fakes/expo-video';
import { renderApp } from '@test/render-app';

const photo = buildMedia('photo');
const video = buildMedia('video', { kind: 'video', durationSec: 24 });
const meher = buildModel({ heightCm: 182, cover: photo, media: [photo, video] });

function renderProfile(response = meher) {
  return renderApp({ url: '/models/meher', routes: { 'GET /models/meher': response } });
}

async function openVideo() {
  await renderProfile();
  fireEvent.press(await screen.findByLabelText('Open video 2 of 2'));
  await screen.findByLabelText('Pause');
  return [...activePlayers][0];
}

test('a profile opened from a card shows the name before its request returns', async () => {
  await renderApp({
    routes: {
      'GET /models': createPage([meher]),
      'GET /models/meher': () => new Promise(() => undefined),
    },
  });

  fireEvent.press(await screen.findByRole('link', { name: /Meher Sethi/ }));

  expect(await screen.findByRole('heading', { name: 'Meher Sethi' })).toBeOnTheScreen();
});

test('the unit control converts the stats', async () => {
  await renderProfile();

  fireEvent.press(await screen.findByRole('radio', { name: 'ft / in' }));

  expect(screen.getByLabelText('Height: 6′0″')).toBeOnTheScreen();
  expect(screen.getByLabelText('Waist: 24 in')).toBeOnTheScreen();
});

test('an unknown model shows the not-found state', async () => {
  await renderProfile(createProblem(404, 'Not found'));

  expect(await screen.findByText('This profile isn’t available')).toBeOnTheScreen();
});

test('the profile holds no video player until the viewer shows a video', async () => {
  await renderProfile();

  fireEvent.press(await screen.findByLabelText('Open photo 1 of 2'));

  expect(activePlayers.size).toBe(0);
});

test('moving to another item releases the player', async () => {
  await openVideo();

  fireEvent.press(screen.getByLabelText('Show photo 1 of 2'));

  await screen.findByRole('button', { name: 'Show photo 1 of 2', selected: true });
  expect(activePlayers.size).toBe(0);
});

test('backgrounding the app pauses the video', async () => {
  const player = await openVideo();
  const [, appStateListener] = AppState.addEventListener.mock.lastCall;

  act(() => appStateListener('background'));

  expect(player.playing).toBe(false);
});

test('Mute silences the player', async () => {
  const player = await openVideo();

  fireEvent.press(screen.getByLabelText('Mute'));

  expect(player.muted).toBe(true);
});

test('a screen reader can step through the video', async () => {
  const player = await openVideo();

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(player.currentTime).toBe(5);
});
