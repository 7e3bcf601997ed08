import { fireEvent, screen } from '@testing-library/react-native';
import { buildSession, buildUser } from '@test/factories/users';
import { createProblem } from '@test/fakes/api';
import { getContractProperties } from '@test/openapi';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../auth-form-schemas';

const talent = buildUser('talent');
const url = '/accept-invitation?token=abc';
const routes = {
  'GET /auth/invite-details': { email: talent.email, role: 'talent' },
  'POST /auth/invite-accept': buildSession(talent),
};

async function acceptInvitation(password) {
  fireEvent.changeText(await screen.findByLabelText('New password'), password);
  await pressButton('Create account');
}

test('accepting an invitation signs the user in', async () => {
  await renderApp({ url, routes });

  await acceptInvitation('jasmine at dawn');

  expect(await screen.findByRole('tab', { name: 'Calendar' })).toBeSelected();
});

test('the password is sent with the link’s token', async () => {
  const { api } = await renderApp({ url, routes });

  await acceptInvitation('jasmine at dawn');

  await screen.findByRole('tab', { name: 'Calendar' });
  expect(api.getRequests('POST /auth/invite-accept')[0].body).toEqual({
    token: 'abc',
    password: 'jasmine at dawn',
  });
});

test('a link for another account warns the signed-in user', async () => {
  await renderApp({ url, routes, user: buildUser('staff') });

  expect(await screen.findByText(/signs staff@example.com out/)).toBeOnTheScreen();
});

test('an expired reset link leads to a new request', async () => {
  await renderApp({
    url: '/reset-password?token=abc',
    routes: { 'GET /auth/reset-details': createProblem(410, 'This link has expired.') },
  });

  await pressButton('Get a new link');

  expect(await screen.findByRole('button', { name: 'Send link' })).toBeOnTheScreen();
});

test('a link opened offline can be retried', async () => {
  const { api } = await renderApp({ url });
  api.on('GET /auth/invite-details', routes['GET /auth/invite-details']);

  await pressButton('Retry');

  expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
});

test('the password limits match the contract', () => {
  expect(getContractProperties('PasswordChoice').password).toMatchObject({
    minLength: MIN_PASSWORD_LENGTH,
    maxLength: MAX_PASSWORD_LENGTH,
  });
});
