import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildMedia, buildModel } from '@test/factories/models';
import { buildUser } from '@test/factories/users';
import { createPage, createProblem } from '@test/fakes/api';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const user = buildUser('staff');
const meher = buildModel();

test('the visibility filter lists only unpublished models', async () => {
  const zoya = buildModel({ id: 'zoya', displayName: 'Zoya Mirza', published: false });
  const listModels = ({ query }) => createPage(query.published === false ? [zoya] : [meher, zoya]);
  await renderApp({ url: '/staff/roster', user, routes: { 'GET /models': listModels } });

  fireEvent.press(await screen.findByLabelText('Filter by visibility'));
  fireEvent.press(screen.getByText('Hidden from visitors'));

  expect(await screen.findByText('1 model · Unpublished')).toBeOnTheScreen();
  expect(screen.queryByText('Meher Sethi')).toBeNull();
});

test('the model screen counts pending media', async () => {
  const media = [buildMedia('first'), buildMedia('second', { status: 'pending' })];
  const routes = { 'GET /models/meher': buildModel({ media }) };

  await renderApp({ url: '/staff/models/meher', user, routes });

  expect(await screen.findByText('1 pending')).toBeOnTheScreen();
});

test('the publish toggle shows a change that is waiting to send', async () => {
  await renderApp({ url: '/staff/models/meher', user, routes: { 'GET /models/meher': meher } });

  fireEvent.press(await screen.findByRole('switch', { name: 'Published' }));

  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Published' })).not.toBeChecked();
});

test('an empty new model form names the required fields and sends nothing', async () => {
  const routes = { 'POST /models': meher };
  const { api } = await renderApp({ url: '/staff/models/new', user, routes });

  await pressButton('Add to roster');

  expect(await screen.findByText('Enter the model’s name')).toBeOnTheScreen();
  expect(screen.getByText('Choose a division')).toBeOnTheScreen();
  expect(screen.getByText('Enter whole centimetres from 30 to 250')).toBeOnTheScreen();
  expect(api.getRequests('POST /models')).toEqual([]);
});

describe('the edit form', () => {
  async function openForm(patchHandler = meher) {
    const routes = { 'GET /models/meher': meher, 'PATCH /models/meher': patchHandler };
    const { api } = await renderApp({ url: '/staff/models/meher/edit', user, routes });
    await screen.findByLabelText('City');
    return api;
  }

  async function saveAndGetBody(api) {
    await pressButton('Save changes');
    await waitFor(() => expect(api.getRequests('PATCH /models/meher')).toHaveLength(1));
    return api.getRequests('PATCH /models/meher')[0].body;
  }

  test('sends only the changed fields', async () => {
    const api = await openForm();

    fireEvent.changeText(screen.getByLabelText('City'), 'Pune');
    fireEvent.changeText(screen.getByLabelText('Waist'), '');

    expect(await saveAndGetBody(api)).toEqual({ city: 'Pune', waistCm: null });
  });

  test('converts typed inches without rounding the untouched measurements', async () => {
    const api = await openForm();

    fireEvent.press(screen.getByRole('radio', { name: 'ft / in' }));
    fireEvent.changeText(screen.getByLabelText('Hips in inches'), '36.5');

    expect(await saveAndGetBody(api)).toEqual({ hipsCm: 93 });
  });

  test('shows a refusal beside its field and keeps the input', async () => {
    const errors = [{ field: 'city', message: 'Remove the unreadable characters' }];
    await openForm(createProblem(422, errors[0].message, { errors }));

    fireEvent.changeText(screen.getByLabelText('City'), 'Pune');
    await pressButton('Save changes');

    expect(await screen.findByText('Remove the unreadable characters')).toBeOnTheScreen();
    expect(screen.getByLabelText('City')).toHaveDisplayValue('Pune');
  });
});
