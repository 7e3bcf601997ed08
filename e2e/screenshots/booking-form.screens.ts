import {
  chooseTime,
  fillBookingForm,
  findBooking,
  getAgencyDate,
  scrollToSection,
} from '../support/booking-form';
import { expect, test } from '../support/fixtures';
import { denyLocation } from '../support/shoots';

test('booking form', async ({ phone }) => {
  await phone.openAs('staff', `/staff/bookings/new?date=${getAgencyDate(3)}`);
  await expect(phone.getInput('Title')).toBeVisible();
  await phone.captureScreen('bookings/form-empty');
  await phone.pressButton('Save booking');
  await phone.captureScreen('bookings/form-errors');

  await fillBookingForm(phone, { modelName: 'Kabir Rao', call: '9:00 am', wrap: '8:00 am' });
  await phone.pressButton('Save booking');
  await phone.captureScreen('bookings/form-early-wrap');

  await chooseTime(phone, 'Wrap time', '6:00 pm');
  await scrollToSection(phone, 'When');
  await phone.captureWhenVisible('You can still save.', 'bookings/form-overlap');

  await phone.getInput('Rate').fill('1,25,000');
  await scrollToSection(phone, 'Where');
  await phone.captureScreen('bookings/form-location');
  await phone.getInput('Coordinates or map link').fill('https://maps.app.goo.gl/x7Kq2');
  await phone.captureScreen('bookings/form-short-link');
  await phone.getInput('Coordinates or map link').fill('91.7362, 26.1445');
  await phone.captureScreen('bookings/form-latitude-out-of-range');
  await phone.getInput('Coordinates or map link').fill('72.8258, 18.9949');
  await phone.captureScreen('bookings/form-swapped-coordinates');
  await phone.pressButton('Used before');
  await expect(phone.getText('Daylight loft')).toBeVisible();
  await phone.captureScreen('bookings/form-used-before');
  await phone.pressButton(/Mill Studio/);
  await phone.captureScreen('bookings/form-location-reused');
  await scrollToSection(phone, 'Terms');
  await phone.captureScreen('bookings/form-terms');
});

test('pickers', async ({ page, phone }) => {
  await phone.openAs('staff', `/staff/bookings/new?date=${getAgencyDate(3)}`);
  for (const [label, expectedText, name] of [
    ['Model', 'Aarav Thapa', 'model'],
    ['Client', 'Ambar Jewels', 'client'],
    ['Date', 'Date', 'day'],
    ['Call time', 'Call time', 'time'],
    ['Time zone', 'Kolkata', 'time-zone'],
  ]) {
    await phone.pressButton(new RegExp(`^${label}:`));
    const sheet = page.getByRole('dialog');
    await expect(sheet.getByText(expectedText).first()).toBeVisible();
    await phone.captureScreen(`bookings/picker-${name}`);
    await sheet.getByRole('button', { name: 'Close' }).last().click();
  }
});

test('picker states', async ({ page, phone }) => {
  await phone.stallRequests('/booking-locations');
  await phone.failRequests('/clients*');
  await phone.openAs('staff', '/staff/bookings/new');
  const closeButton = page.getByRole('dialog').getByRole('button', { name: 'Close' });

  await phone.pressButton(/^Client:/);
  await expect(phone.getText('We couldn’t load this')).toBeVisible();
  await phone.captureScreen('bookings/picker-error');
  await closeButton.click();

  await phone.pressButton(/^Date:/);
  await phone.pressButton(/^\w+ \d{4}$/);
  await phone.captureScreen('bookings/picker-month');
  await closeButton.click();

  await phone.pressButton(/^Time zone:/);
  await phone.getInput('Search by city or zone').fill('Delhi');
  await expect(phone.getText('No zones found')).toBeVisible();
  await phone.captureScreen('bookings/picker-no-results');
  await closeButton.click();

  await phone.pressButton('Used before');
  await phone.captureScreen('bookings/picker-loading');
});

test('edit booking', async ({ page, phone, backend }) => {
  const { id } = await findBooking(backend, 'Perfume film, night exteriors');
  await phone.openAs('staff', `/staff/bookings/${id}/edit`);
  await expect(phone.getInput('Title')).toBeVisible();
  await phone.captureScreen('bookings/form-edit');

  await phone.failRequests('/bookings/overlap-search');
  await chooseTime(phone, 'Wrap time', '11:00 pm');
  await expect(phone.getText('Couldn’t check for overlaps')).toBeVisible();
  await scrollToSection(phone, 'Call time');
  await phone.captureScreen('bookings/form-overlap-unchecked');

  await denyLocation(page);
  await phone.pressButton('Use this phone’s location');
  await expect(phone.getText('isn’t allowed')).toBeVisible();
  await scrollToSection(phone, 'Address');
  await phone.captureScreen('bookings/form-location-denied');

  await phone.stallRequests(`/bookings/${id}`);
  await phone.pressButton('Save booking');
  await phone.captureScreen('bookings/form-submitting');
});

test('duplicate booking', async ({ phone, backend }) => {
  const { id } = await findBooking(backend, 'Wedding silks');
  await phone.openAs('staff', `/staff/bookings/${id}`);
  await phone.captureWhenVisible('Original enquiry', 'bookings/detail-from-enquiry');
  await phone.pressButton('More actions');
  await phone.pressButton(/^Duplicate/);
  await phone.getInput('Title').fill('Wedding silks, day two');
  await phone.captureScreen('bookings/form-duplicate');

  await phone.pressButton('Back');
  await expect(phone.getText('Discard your changes?')).toBeVisible();
  await phone.captureScreen('bookings/form-discard-question');
});
