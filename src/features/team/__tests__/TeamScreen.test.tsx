import { screen } from '@testing-library/react-native';
import { buildUser } from '@test/factories/users';
import { createPage, createProblem } from '@test/fakes/api';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const admin = buildUser('admin');
const staff = buildUser('staff');
const invitation = {
  id: 'invitation',
  email: 'nikhil@example.com',
  role: 'staff',
  modelId: null,
  model: null,
  expiresAt: '2027-01-08T00:00:00.000Z',
  expired: true,
  createdAt: '2027-01-01T00:00:00.000Z',
};

test('staff see a permission message instead of the team', async () => {
  await renderApp({ url: '/staff/team', user: staff });

  expect(await screen.findByText('For admins only')).toBeOnTheScreen();
});

test('a removed member leaves the list', async () => {
  let members = [{ ...staff, model: null }];
  const routes = {
    'GET /users': () => createPage(members),
    'DELETE /users/staff-user': () => {
      members = [];
    },
  };
  await renderApp({ url: '/staff/team', user: admin, routes });

  await pressButton(/^staff/);
  await pressButton(/Remove account/);
  await pressButton('Remove');

  expect(await screen.findByText('No one has joined yet')).toBeOnTheScreen();
});

test('a refused resend shows the server’s message', async () => {
  const routes = {
    'GET /invitations': createPage([invitation]),
    'POST /invitations/invitation/resend': createProblem(404, 'We couldn’t find that invitation.'),
  };
  await renderApp({ url: '/staff/team?group=invited', user: admin, routes });

  await pressButton(/nikhil/);
  await pressButton(/Resend invitation/);

  expect(await screen.findByText('We couldn’t find that invitation.')).toBeOnTheScreen();
});
