import { describe, expect, test } from 'vitest';
import { useTestServer } from '../../../test/support/test-server.js';

const server = useTestServer({ environment: { AGENCY_EMAIL: 'privacy@example.com' } });

describe('privacy notice', () => {
  test('gives the configured contact address', async () => {
    const { body } = await server.visitor.get('/privacy-notice').expect(200);

    expect(body.contact.email).toBe('privacy@example.com');
  });

  test('has the same text on the web page as in the app', async () => {
    const { body: notice } = await server.visitor.get('/privacy-notice').expect(200);
    const { text: page } = await server.visitor.get('/privacy').expect(200);

    const paragraphs = notice.sections.flatMap(({ entries }) => entries.map(({ text }) => text));
    expect(paragraphs).not.toHaveLength(0);
    expect(paragraphs.filter((paragraph) => !page.includes(paragraph))).toEqual([]);
  });

  test('links from the web page to account deletion', async () => {
    const { text: page } = await server.visitor.get('/privacy').expect(200);

    expect(page).toContain('href="/delete-account"');
  });
});
