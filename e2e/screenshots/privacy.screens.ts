import { expect, test } from '../support/fixtures';

test('privacy notice', async ({ page, phone }) => {
  await page.goto('/privacy');
  await expect(phone.getText('When you browse')).toBeVisible();
  await phone.captureScreen('privacy/notice');

  await phone.captureScreen('privacy/contact', page.getByRole('button', { name: /@/ }));
});

test('privacy notice without data', async ({ page, phone }) => {
  await phone.stallRequests('/privacy-notice');
  await page.goto('/privacy');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.captureScreen('privacy/loading');

  await phone.failRequests('/privacy-notice');
  await page.reload();
  await phone.captureWhenVisible('We couldn’t load this', 'privacy/error');
});

test('privacy page', async ({ page, phone, backend }) => {
  await page.goto(`${backend.apiUrl}/privacy`);
  await phone.captureScreen('privacy/page');
  await phone.captureScreen(
    'privacy/page-contact',
    page.getByRole('link', { name: 'Delete your account' }),
  );
});
