import { fireEvent, screen } from '@testing-library/react-native';
import { buildUser } from '@test/factories/users';
import { renderApp } from '@test/render-app';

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
