import { findBooking } from './support/booking-form';
import { expect, test } from './support/fixtures';
import { queueRejectedConfirmation } from './support/pending-changes';

test('a write rejected in the background keeps its reason after a restart', async ({
  page,
  phone,
  backend,
}) => {
  await queueRejectedConfirmation(phone, backend);

  await page.reload();
  await phone.pressButton('View');

  await expect(phone.getText(/^Confirm Tara Pillai’s booking/)).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('cancelled');
});

test('a rejected write can be discarded', async ({ page, phone, backend }) => {
  await queueRejectedConfirmation(phone, backend);
  await phone.pressButton('View');

  await phone.pressButton('Discard');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Discard' }).click();

  await expect(phone.getText('Everything is sent')).toBeVisible();
  expect(await findBooking(backend, 'Summer cottons')).toMatchObject({ status: 'cancelled' });
});
