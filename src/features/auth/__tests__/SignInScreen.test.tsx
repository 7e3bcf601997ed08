import { fireEvent, screen } from '@testing-library/react-native';
import { buildSession, buildUser } from '@test/factories/users';
import { createProblem } from '@test/fakes/api';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

async function submitSignIn({ email = 'staff@example.com', password = 'monsoon-marigold' } = {}) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Sign in');
}

function renderSignIn(loginHandler = buildSession(buildUser('staff'))) {
  return renderApp({ url: '/sign-in', routes: { 'POST /auth/login': loginHandler } });
}

test.each([
  ['talent', 'Calendar'],
  ['staff', 'Dashboard'],
  ['admin', 'Dashboard'],
])('%s is routed to %s', async (role, tabName) => {
  await renderSignIn(buildSession(buildUser(role)));

  await submitSignIn();

  expect(await screen.findByRole('tab', { name: tabName })).toBeSelected();
});

test('the email is sent trimmed and in lower case', async () => {
  const { api } = await renderSignIn();

  await submitSignIn({ email: ' Staff@Example.com ' });

  await screen.findByRole('tab', { name: 'Dashboard' });
  expect(api.getRequests('POST /auth/login')[0].body.email).toBe('staff@example.com');
});

test('the password is sent as typed', async () => {
  const { api } = await renderSignIn();

  await submitSignIn({ password: ' Two words ' });

  await screen.findByRole('tab', { name: 'Dashboard' });
  expect(api.getRequests('POST /auth/login')[0].body.password).toBe(' Two words ');
});

test('an invalid email is not sent', async () => {
  const { api } = await renderSignIn();

  await submitSignIn({ email: 'staff@' });

  expect(await screen.findByText('Enter an email like name@company.com')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/login')).toEqual([]);
});

test('a refusal is shown and the input is kept', async () => {
  await renderSignIn(createProblem(401, 'That email and password don’t match.'));

  await submitSignIn();

  expect(await screen.findByText('That email and password don’t match.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('staff@example.com');
});

test('signing in offline says that a connection is needed', async () => {
  const { api } = await renderSignIn();
  api.isOffline = true;

  await submitSignIn();

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
});

test('the password can be revealed', async () => {
  await renderSignIn();

  fireEvent.press(await screen.findByLabelText('Show password'));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
