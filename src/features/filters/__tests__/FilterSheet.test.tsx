import { fireEvent, screen } from '@testing-library/react-native';
import { buildModel } from '@test/factories/models';
import { createPage } from '@test/fakes/api';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const models = [
  buildModel(),
  buildModel({ id: 'ira', displayName: 'Ira Menon', city: 'Delhi', heightCm: 174 }),
  buildModel({ id: 'kabir', displayName: 'Kabir Rao', city: 'Kochi', division: 'men' }),
];

const routes = {
  'GET /models': ({ query }) =>
    createPage(
      models
        .filter((model) => !query.division || model.division === query.division)
        .filter((model) => !query.city || query.city.includes(model.city))
        .filter((model) => model.heightCm >= (query.minHeightCm ?? 0)),
    ),
  'GET /models/filter-options': {
    heightCm: { min: 174, max: 177 },
    bustCm: null,
    waistCm: null,
    hipsCm: null,
    shoeEu: null,
    city: ['Mumbai', 'Delhi', 'Kochi'],
    hair: [],
    eyes: [],
  },
};

async function openSheet() {
  await renderApp({ routes });
  await pressButton('Filters');
  await screen.findByText('Height');
}

function selectCity(city) {
  fireEvent.press(screen.getByRole('checkbox', { name: `City: ${city}` }));
}

function adjustSlider(name, actionName) {
  fireEvent(screen.getByLabelText(name), 'accessibilityAction', { nativeEvent: { actionName } });
}

test('the button counts the draft’s matches in the current division', async () => {
  await openSheet();
  await screen.findByText('Show 2 models');

  selectCity('Delhi');

  expect(await screen.findByText('Show 1 model')).toBeOnTheScreen();
});

test('an applied range narrows the roster', async () => {
  await openSheet();
  adjustSlider('Minimum height', 'increment');

  await pressButton('Show 1 model');

  expect(await screen.findByText('Meher Sethi')).toBeOnTheScreen();
  expect(screen.queryByText('Ira Menon')).toBeNull();
});

test('the minimum stops at the maximum', async () => {
  await openSheet();
  for (let index = 0; index < 2; index += 1) adjustSlider('Maximum height', 'decrement');

  for (let index = 0; index < 3; index += 1) adjustSlider('Minimum height', 'increment');

  expect(screen.getByText('175 cm')).toBeOnTheScreen();
});

test('a lowered maximum reads "Up to"', async () => {
  await openSheet();

  adjustSlider('Maximum height', 'decrement');

  expect(screen.getByText('Up to 176 cm')).toBeOnTheScreen();
});

test('a thumb returned to the end of the track clears the range', async () => {
  await openSheet();
  adjustSlider('Minimum height', 'increment');

  adjustSlider('Minimum height', 'decrement');

  expect(screen.getByText('Any (174–177 cm)')).toBeOnTheScreen();
});

test('closing the sheet discards the draft', async () => {
  await openSheet();
  selectCity('Delhi');

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Filters' })).toBeOnTheScreen();
});

test('a chip removes its filter', async () => {
  await openSheet();
  selectCity('Delhi');
  await pressButton('Show 1 model');

  await pressButton('Remove filter: Delhi');

  expect(await screen.findByText('Meher Sethi')).toBeOnTheScreen();
});

test('filters that match no one have their own empty state', async () => {
  await openSheet();
  selectCity('Kochi');

  await pressButton('No matches');

  expect(await screen.findByText('No one fits these filters')).toBeOnTheScreen();
});

test('filters can cover every division', async () => {
  await openSheet();
  selectCity('Kochi');
  await pressButton('No matches');

  fireEvent.press(screen.getByRole('radio', { name: 'All' }));

  expect(await screen.findByText('Kabir Rao')).toBeOnTheScreen();
});

test('clearing filters on All returns to Women', async () => {
  await openSheet();
  selectCity('Kochi');
  await pressButton('No matches');
  fireEvent.press(screen.getByRole('radio', { name: 'All' }));

  await pressButton('Remove filter: Kochi');

  expect(await screen.findByRole('radio', { name: 'Women' })).toBeChecked();
});
