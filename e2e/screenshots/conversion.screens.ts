import { fillTimesAndLocation, findEnquiry, scrollToSection } from '../support/booking-form';
import { expect, test } from '../support/fixtures';

async function openConversion(phone, backend, search) {
  const { id } = await findEnquiry(backend, search);
  await phone.openAs('staff', `/staff/enquiries/${id}/convert`);
}

async function captureSection(phone, title, name) {
  await scrollToSection(phone, title);
  await phone.captureScreen(`conversion/${name}`);
}

test('conversion for a known client', async ({ phone, backend }) => {
  await openConversion(phone, backend, 'Studio Neel');
  await expect(phone.getInput('Title')).toBeVisible();
  await phone.captureScreen('conversion/prefilled');

  await phone.pressButton('Create 9 bookings');
  await phone.captureScreen('conversion/errors');

  await fillTimesAndLocation(phone);
  await expect(phone.getText('You can still save.')).toBeVisible();
  await phone.captureScreen('conversion/overlap', phone.getText('You can still save.'));
  await captureSection(phone, 'Who it’s for', 'matched-client');

  await phone.setOffline(true);
  await phone.pressButton('Create 9 bookings');
  await expect(phone.getText('This needs a connection')).toBeVisible();
  await phone.captureScreen('conversion/offline');

  await phone.setOffline(false);
  await phone.pressButton('Create 9 bookings');
  await expect(phone.getText('9 bookings created')).toBeVisible();
  await phone.captureScreen('conversion/done');
});

test('conversion for a new client', async ({ phone, backend }) => {
  await openConversion(phone, backend, 'Sahyadri');
  await captureSection(phone, 'Who it’s for', 'new-client');
});

test('conversion loading', async ({ page, phone, backend }) => {
  await phone.stallRequests('/clients*');
  await openConversion(phone, backend, 'Sahyadri');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.captureScreen('conversion/loading');
});

test('converted enquiry', async ({ phone, backend }) => {
  await openConversion(phone, backend, 'Kora Handloom');
  await expect(phone.getText('Already converted')).toBeVisible();
  await phone.captureScreen('conversion/already-converted');
});
