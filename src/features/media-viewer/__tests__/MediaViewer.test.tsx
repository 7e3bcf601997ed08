import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Dimensions, FlatList } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import { buildMedia, buildModel } from '@test/factories/models';
import { activePlayers } from '@test/fakes/expo-video';
import { renderApp } from '@test/render-app';

const media = [buildMedia('photo'), buildMedia('video', { kind: 'video', durationSec: 24 })];

async function openViewer(tileLabel) {
  const routes = { 'GET /models/meher': buildModel({ cover: media[0], media }) };
  await renderApp({ url: '/models/meher', routes });
  fireEvent.press(await screen.findByLabelText(tileLabel));
  await screen.findByLabelText('Close');
}

/** Returns the video's player. */
async function openVideo() {
  await openViewer('Open video 2 of 2');
  await screen.findByLabelText('Pause');
  return [...activePlayers][0];
}

async function pressThumbnail(name) {
  fireEvent.press(screen.getByLabelText(name));
  await screen.findByRole('button', { name, selected: true });
}

test('pulling the viewer down leaves the gallery on the last item shown', async () => {
  await openViewer('Open photo 1 of 2');
  // Gallery keeps the callback of its first render.
  const { onVerticalPull } = screen.UNSAFE_getByType(Gallery).props;
  await pressThumbnail('Show video 2 of 2');
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');

  await act(async () => onVerticalPull({ translateY: 200, velocityY: 0, released: true }));

  expect(scrollToOffset).toHaveBeenCalledWith({
    offset: Dimensions.get('window').width,
    animated: false,
  });
});

test('a photo next to a video creates no player', async () => {
  await openViewer('Open photo 1 of 2');

  expect(activePlayers.size).toBe(0);
});

test('moving to another item releases the player', async () => {
  await openVideo();

  await pressThumbnail('Show photo 1 of 2');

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
