import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildBooking } from '@test/factories/bookings';
import { buildUser } from '@test/factories/users';
import { createPage } from '@test/fakes/api';
import { renderApp } from '@test/render-app';

const client = {
  id: 'neel',
  company: 'Studio Neel',
  contactName: 'Ananya Kapoor',
  email: 'ananya@example.com',
  phone: '+919876543210',
  gstin: null,
  notes: '',
};

function renderClients(url) {
  return renderApp({
    url,
    user: buildUser('staff'),
    routes: {
      'GET /clients': createPage([client]),
      'GET /clients/neel': client,
      'PATCH /clients/neel': client,
      'GET /bookings': ({ query }) =>
        createPage(query.clientId === client.id ? [buildBooking()] : []),
    },
  });
}

test('a client shows its booking history', async () => {
  await renderClients('/staff/clients/neel');

  expect(await screen.findByText('Festive campaign')).toBeOnTheScreen();
});

test('a listed client opens offline', async () => {
  const { api } = await renderClients('/staff/clients');
  const row = await screen.findByText('Studio Neel');
  api.isOffline = true;

  fireEvent.press(row);

  expect(await screen.findByText('+91 98765 43210')).toBeOnTheScreen();
});

test('the form reopens with its queued edits', async () => {
  const { api } = await renderClients('/staff/clients/neel/edit');
  fireEvent.changeText(await screen.findByLabelText('Contact name'), 'Rhea Kapoor');
  api.isOffline = true;
  fireEvent.press(screen.getByRole('button', { name: 'Save client' }));
  await waitFor(() => expect(screen.queryByLabelText('Contact name')).not.toBeOnTheScreen());

  act(() => router.push('/staff/clients/neel/edit'));

  expect(await screen.findByLabelText('Contact name')).toHaveDisplayValue('Rhea Kapoor');
});

test('an edit sends only the changed field', async () => {
  const { api } = await renderClients('/staff/clients/neel/edit');

  fireEvent.changeText(await screen.findByLabelText('Contact name'), 'Rhea Kapoor');
  fireEvent.press(screen.getByRole('button', { name: 'Save client' }));

  await waitFor(() => expect(api.getRequests('PATCH /clients/neel')).toHaveLength(1));
  expect(api.getRequests('PATCH /clients/neel')[0].body).toEqual({ contactName: 'Rhea Kapoor' });
});
