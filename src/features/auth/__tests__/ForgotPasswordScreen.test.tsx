import { screen } from '@testing-library/react-native';
import { createProblem } from '@test/fakes/api';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';

async function requestLink(response = undefined) {
  await renderApp({
    url: '/forgot-password?email=meher@example.com',
    routes: { 'POST /auth/reset-request': response },
  });
  await pressButton('Send link');
}

test('the confirmation names the email without saying that it has an account', async () => {
  await requestLink();

  expect(await screen.findByText(/^If meher@example.com has an account/)).toBeOnTheScreen();
});

test('a refused request shows the server’s message', async () => {
  await requestLink(createProblem(429, 'Too many requests. Try again in 15 minutes.'));

  expect(await screen.findByText(/^Too many requests/)).toBeOnTheScreen();
});
