import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildBooking } from '@test/factories/bookings';
import { buildUser } from '@test/factories/users';
import { createProblem } from '@test/fakes/api';
import { renderApp } from '@test/render-app';

async function saveDuplicate(postReply) {
  const app = await renderApp({
    url: '/staff/bookings/festive/duplicate',
    user: buildUser('staff'),
    routes: {
      'GET /bookings/festive': buildBooking({ id: 'festive' }),
      'POST /bookings': postReply,
    },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Save booking' }));
  return app;
}

test('typed text stays when the linked client loads late', async () => {
  let resolveClient;
  await renderApp({
    url: '/staff/bookings/new?clientId=neel',
    user: buildUser('staff'),
    routes: { 'GET /clients/neel': () => new Promise((resolve) => (resolveClient = resolve)) },
  });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Stepwell story');

  resolveClient({ id: 'neel', company: 'Studio Neel' });

  await screen.findByLabelText('Client: Studio Neel');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Stepwell story');
});

test('a duplicate is created with the same details under a new id', async () => {
  const { api } = await saveDuplicate(buildBooking());

  await waitFor(() => expect(api.getRequests('POST /bookings')).toHaveLength(1));

  expect(api.getRequests('POST /bookings')[0].body).toMatchObject({
    id: expect.not.stringMatching('festive'),
    title: 'Festive campaign',
    callTime: '2027-02-12T06:30',
    rate: '1,25,000',
  });
});

test('a refusal from the server appears at its field', async () => {
  const errors = [{ field: 'modelId', message: 'Choose a model from the roster' }];

  await saveDuplicate(createProblem(422, 'Some details need another look.', { errors }));

  expect(await screen.findByText('Choose a model from the roster')).toBeOnTheScreen();
});
