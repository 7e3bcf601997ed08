import { fireEvent, screen } from '@testing-library/react-native';
import { buildMedia, buildModel } from '@test/factories/models';
import { createPage, createProblem } from '@test/fakes/api';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const photo = buildMedia('photo');
const video = buildMedia('video', { kind: 'video', durationSec: 24 });
const meher = buildModel({ heightCm: 182, cover: photo, media: [photo, video] });

function renderProfile(response = meher) {
  return renderApp({ url: '/models/meher', routes: { 'GET /models/meher': response } });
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

test('a profile that fails to load from a card loads on Retry', async () => {
  const { api } = await renderApp({
    routes: {
      'GET /models': createPage([meher]),
      'GET /models/meher': createProblem(500, 'Something went wrong.'),
    },
  });
  fireEvent.press(await screen.findByRole('link', { name: /Meher Sethi/ }));
  await screen.findByText('Something went wrong.');
  api.on('GET /models/meher', meher);

  await pressButton('Retry');

  expect(await screen.findByLabelText('Height: 182 cm')).toBeOnTheScreen();
});

test('the gallery omits media that is not approved', async () => {
  await renderProfile({ ...meher, media: [photo, buildMedia('pending', { status: 'pending' })] });

  expect(await screen.findByText('Portfolio · 1')).toBeOnTheScreen();
});

test.each([
  ['photo', 1, photo],
  ['video', 2, video],
])(
  'with a %s as the first slide, the video’s duration appears %i time(s)',
  async (_kind, expectedCount, cover) => {
    await renderProfile({ ...meher, cover });

    await screen.findByLabelText(/^Open video/);

    expect(screen.getAllByText('0:24')).toHaveLength(expectedCount);
  },
);
