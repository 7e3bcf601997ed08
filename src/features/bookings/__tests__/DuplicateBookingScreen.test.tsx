import { screen, waitFor } from '@testing-library/react-native';
import { buildBooking } from '@test/factories/bookings';
import { buildUser } from '@test/factories/users';
import { createProblem } from '@test/fakes/api';
import { pressButton } from '@test/interactions';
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
  await pressButton('Save booking');
  return app;
}

test('a duplicate is created with the same details under a new id', async () => {
  const { api } = await saveDuplicate(buildBooking());

  await waitFor(() => expect(api.getRequests('POST /bookings')).toHaveLength(1));
  expect(api.getRequests('POST /bookings')[0].body).toMatchObject({
    id: expect.stringMatching(/^[\da-f-]{36}$/),
    title: 'Festive campaign',
    callTime: '2027-02-12T06:30',
    rate: '1,25,000',
  });
});

test('a refusal of modelId appears at the model field', async () => {
  const errors = [{ field: 'modelId', message: 'Choose a model from the roster' }];

  await saveDuplicate(createProblem(422, 'Some details need another look.', { errors }));

  expect(await screen.findByText('Choose a model from the roster')).toBeOnTheScreen();
});
