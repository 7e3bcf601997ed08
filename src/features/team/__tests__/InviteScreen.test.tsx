import { fireEvent, screen } from '@testing-library/react-native';
import { buildModel } from '@test/factories/models';
import { buildUser } from '@test/factories/users';
import { createPage } from '@test/fakes/api';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const model = buildModel();

function renderInviteScreen(search) {
  return renderApp({
    url: `/staff/invite?${search}`,
    user: buildUser('admin'),
    routes: {
      'GET /models': createPage([model]),
      [`GET /models/${model.id}`]: model,
      'POST /auth/invite': { id: 'invitation' },
    },
  });
}

async function sendInvitation(email) {
  fireEvent.changeText(await screen.findByLabelText('Their email'), email);
  await pressButton('Send invitation');
}

test('a talent invitation requires a model', async () => {
  await renderInviteScreen('role=talent');

  await sendInvitation('kabir@example.com');

  expect(await screen.findByText('Choose the model this account is for')).toBeOnTheScreen();
});

test('an invitation opened from a model is linked to that model', async () => {
  const { api } = await renderInviteScreen(`modelId=${model.id}`);

  await sendInvitation('meher@example.com');

  await screen.findByRole('tab', { name: 'Dashboard' });
  expect(api.getRequests('POST /auth/invite')[0].body).toEqual({
    email: 'meher@example.com',
    role: 'talent',
    modelId: model.id,
  });
});

test('a model chosen before the role changed to staff is not sent', async () => {
  const { api } = await renderInviteScreen('role=talent');
  await pressButton(/^Model:/);
  await pressButton(/Meher Sethi/);
  fireEvent.press(screen.getByRole('radio', { name: 'Staff' }));

  await sendInvitation('nikhil@example.com');

  await screen.findByText('Team and invitations');
  expect(api.getRequests('POST /auth/invite')[0].body).toEqual({
    email: 'nikhil@example.com',
    role: 'staff',
  });
});
