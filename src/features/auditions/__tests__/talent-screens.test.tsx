import { fireEvent, screen } from '@testing-library/react-native';
import { buildAssignment, buildAudition } from '@test/factories/auditions';
import { buildUser } from '@test/factories/users';
import { createPage, createProblem } from '@test/fakes/api';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

const PAST_TIME = '2020-02-12T11:00:00+05:30';

function renderList(auditions, routes = {}) {
  return renderApp({
    url: '/talent/auditions',
    user: buildUser('talent'),
    routes: { 'GET /auditions': createPage(auditions), ...routes },
  });
}

async function openAudition(audition, routes = {}) {
  const app = await renderList([audition], routes);
  fireEvent.press(await screen.findByText(audition.title));
  await screen.findByText('What to bring');
  return app;
}

test('the tab counts only the auditions that still need an answer', async () => {
  await renderList([
    buildAudition(),
    buildAudition({ id: 'answered', assignments: [buildAssignment({ response: 'declined' })] }),
    buildAudition({ id: 'started', startsAt: PAST_TIME }),
  ]);

  expect(await screen.findByRole('tab', { name: 'Auditions, 1' })).toBeOnTheScreen();
});

test('an audition opens from the list when its own request fails', async () => {
  await openAudition(buildAudition());

  expect(screen.getByText('Nude heels')).toBeOnTheScreen();
});

test('the time is the audition’s local time', async () => {
  await openAudition(
    buildAudition({ startsAt: '2099-02-12T09:30:00-05:00', timeZoneAbbreviation: 'EST' }),
  );

  expect(screen.getByLabelText('Starts 9:30 am EST')).toBeOnTheScreen();
});

test('the place opens in the map app', async () => {
  const { device } = await openAudition(buildAudition());

  await pressButton('Open in Maps');

  expect(device.location.openMap).toHaveBeenCalledWith({ addressQuery: 'Kala Ghoda, Mumbai' });
});

test('an answer given offline shows as waiting to send', async () => {
  const { api } = await openAudition(buildAudition());
  api.isOffline = true;

  await pressButton('Decline');

  expect(await screen.findByRole('button', { name: 'Declined' })).toBeDisabled();
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
});

test('a refused answer shows the server’s message', async () => {
  await openAudition(buildAudition(), {
    'PATCH /assignments/assignment': createProblem(409, 'Answers are closed.'),
  });

  await pressButton('I’ll attend');

  expect(await screen.findByText('Answers are closed.')).toBeOnTheScreen();
});

test('an audition that has started cannot be answered', async () => {
  await openAudition(buildAudition({ startsAt: PAST_TIME }));

  expect(screen.getByText('Answers closed when this audition started')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'I’ll attend' })).toBeNull();
});
