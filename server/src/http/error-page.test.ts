import { expect, test } from 'vitest';
import { useTestServer } from '../../test/support/test-server.js';

const server = useTestServer();

test('sends a browser a page for a refusal', async () => {
  const response = await server.visitor.get('/share/models/1').accept('text/html,*/*;q=0.8');

  expect(response).toMatchObject({ status: 404, type: 'text/html' });
  expect(response.text).toContain('This link isn’t available');
});

test('sends the app problem details for a refusal', async () => {
  const response = await server.visitor.get('/share/models/1').accept('application/json, */*');

  expect(response).toMatchObject({ status: 404, type: 'application/problem+json' });
});
