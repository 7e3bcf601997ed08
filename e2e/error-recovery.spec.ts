import { expect, test } from './support/fixtures';

/** Makes the privacy screen throw while rendering. */
test.beforeEach(({ page, backend }) =>
  page.route(`${backend.apiUrl}/privacy-notice`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { sections: null } }),
  ),
);

test('the server accepts the report of a render error', async ({ page, phone }) => {
  const reportResponse = page.waitForResponse(
    (response) =>
      response.url().endsWith('/error-reports') && response.request().method() === 'POST',
  );

  await phone.openAs('talent', '/privacy');

  expect((await reportResponse).status()).toBe(204);
});

test('Start again returns a signed-in user to their own tabs', async ({ page, phone }) => {
  await phone.openAs('talent', '/privacy');

  await phone.pressButton('Start again');

  await expect(page.getByRole('tab', { name: 'Calendar' })).toBeVisible();
});
