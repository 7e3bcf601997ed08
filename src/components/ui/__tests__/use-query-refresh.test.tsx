import { screen } from '@testing-library/react-native';
import { createProblem } from '@test/fakes/api';
import { renderApp } from '@test/render-app';

test.each([
  ['/models/gone', 'This profile isn’t available'],
  ['/articles/gone', 'This story isn’t available'],
])('the error state of %s does not repeat its request', async (url, title) => {
  const { api } = await renderApp({
    url,
    routes: { [`GET ${url}`]: createProblem(404, 'Not found') },
  });

  await screen.findByText(title);

  expect(api.getRequests(`GET ${url}`)).toHaveLength(1);
});
