import { fillBookingForm, getAgencyDate } from '../support/booking-form';
import { expect, test } from '../support/fixtures';
import { queueRejectedConfirmation } from '../support/pending-changes';

test('rejected change', async ({ page, phone, backend }) => {
  await queueRejectedConfirmation(phone, backend);
  await expect(phone.getText('Saved on this phone')).toBeHidden();
  await phone.captureScreen('pending-changes/notice');
  await phone.pressButton('View');
  await phone.captureScreen('pending-changes/rejected');
  await phone.pressButton('Discard');
  await phone.captureScreen('pending-changes/discard');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Discard' }).click();
  await expect(phone.getText('Everything is sent')).toBeVisible();
  await phone.captureScreen('pending-changes/empty');
});

test('waiting change', async ({ phone }) => {
  await phone.openAs('staff', `/staff/bookings?date=${getAgencyDate(3)}`);
  await phone.pressButton('New booking');
  await fillBookingForm(phone);
  await phone.getInput('Rate').fill('1,25,000');
  await phone.setOffline(true);
  await phone.pressButton('Save booking');
  await phone.pressButton('View');
  await expect(phone.getText('Saved on this phone')).toBeHidden();
  await phone.captureScreen('pending-changes/waiting');
  await phone.pressButton('Show what you entered');
  await phone.captureScreen('pending-changes/waiting-expanded');
  await phone.captureWhenVisible('Send now', 'pending-changes/waiting-expanded-end');
});
