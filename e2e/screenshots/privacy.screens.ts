import { expect, test } from '../support/fixtures';

test('privacy notice', async ({ page, phone }) => {
  await page.goto('/privacy');
  await expect(phone.getText('When you browse')).toBeVisible();
  await phone.captureScreen('privacy/notice');

  await page.getByRole('button', { name: /@/ }).scrollIntoViewIfNeeded();
  await phone.captureScreen('privacy/contact');
});

test('privacy page', async ({ page, phone, backend }) => {
  await page.goto(`${backend.apiUrl}/privacy`);
  await phone.captureScreen('web/privacy');
});
