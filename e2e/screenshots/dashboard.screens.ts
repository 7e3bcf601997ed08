import { getAgencyDate, scrollToSection } from '../support/booking-form';
import { expect, test } from '../support/fixtures';

test('dashboard', async ({ page, phone }) => {
  await phone.openAs('staff', '/staff');
  await phone.waitForSavedData('newEnquiryCount');
  await phone.captureScreen('dashboard/loaded');
  await phone.captureWhenVisible('Ambar Jewels', 'dashboard/on-set');

  await phone.setOffline(true);
  await page.clock.setSystemTime(Date.now() + 60_000);
  await page.reload();
  await expect(phone.getText('Showing what was saved')).toBeVisible();
  await phone.captureScreen('dashboard/offline-saved');
});

test('check-ins', async ({ phone, backend }) => {
  await backend.setTime(`${getAgencyDate(-1)}T12:00:00+05:30`);
  await phone.openAs('staff', '/staff');
  await expect(phone.getText('Imran Sheikh')).toBeVisible();
  await phone.captureScreen('dashboard/check-ins', phone.getText('Monsoon Magazine').last());
});

test.describe('without records', () => {
  test.use({ seed: 'empty' });

  test('dashboard states', async ({ page, phone }) => {
    await phone.stallRequests('/dashboard');
    await phone.openAs('admin', '/staff');
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await phone.captureScreen('dashboard/loading');

    await phone.failRequests('/dashboard');
    await page.reload();
    await expect(phone.getText('We couldn’t load this')).toBeVisible();
    await phone.captureScreen('dashboard/error');

    await page.unrouteAll();
    await phone.pressButton('Retry');
    await expect(phone.getText('Add your first model')).toBeVisible();
    await phone.captureScreen('dashboard/empty');
    await scrollToSection(phone, 'On set today');
    await phone.captureWhenVisible('Confirmed shoots', 'dashboard/nobody-on-set');
  });
});
