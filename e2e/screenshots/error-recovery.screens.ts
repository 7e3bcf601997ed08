import { expect, test } from '../support/fixtures';

test('error recovery', async ({ page, phone, backend }) => {
  await page.route(`${backend.apiUrl}/privacy-notice`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { sections: null } }),
  );
  await page.goto('/privacy');
  await expect(phone.getText('Something went wrong')).toBeVisible();
  await phone.captureScreen('diagnostics/recovery');
});
