import { randomUUID } from 'node:crypto';
import {
  chooseTime,
  fillBookingForm,
  findBooking,
  getAgencyDate,
  scrollToSection,
} from '../support/booking-form';
import { expect, test } from '../support/fixtures';

test('agenda', async ({ page, phone }) => {
  await phone.openAs('staff', '/staff/bookings');
  await expect(phone.getText('Ira Menon')).toBeVisible();
  await phone.captureScreen('bookings/agenda');

  await page.goto(`/staff/bookings?date=${getAgencyDate(1)}`);
  await expect(phone.getText('Overlap').first()).toBeVisible();
  await phone.captureScreen('bookings/agenda-overlap');

  await phone.pressButton('Filter by model');
  await phone.getInput('Search by name').fill('Meher');
  await page.getByRole('dialog').getByRole('button', { name: 'Meher Sethi' }).click();
  await expect(phone.getText('No bookings on this day.')).toBeVisible();
  await phone.captureScreen('bookings/agenda-filtered');

  await phone.pressButton('Filter by status');
  await phone.captureScreen('bookings/agenda-status-filter');
  await phone.pressButton(/^Cancelled/);
  await expect(phone.getText('No bookings match')).toBeVisible();
  await phone.captureScreen('bookings/agenda-no-results');

  await page.goto(`/staff/bookings?date=${getAgencyDate(60)}`);
  await expect(phone.getText('Nothing booked yet')).toBeVisible();
  await phone.captureScreen('bookings/agenda-empty');
});

test('agenda loading and error', async ({ page, phone }) => {
  await phone.stallRequests('/bookings?*');
  await phone.openAs('staff', '/staff/bookings');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.captureScreen('bookings/agenda-loading');

  await phone.failRequests('/bookings?*');
  await page.reload();
  await expect(phone.getText('We couldn’t load this')).toBeVisible();
  await phone.captureScreen('bookings/agenda-error');
});

test('booking', async ({ page, phone, backend }) => {
  await phone.openAs('staff', `/staff/bookings/${randomUUID()}`);
  await expect(phone.getText('No longer here')).toBeVisible();
  await phone.captureScreen('bookings/detail-not-found');

  for (const [name, title] of [
    ['overlap', 'Serum stills'],
    ['completed', 'Beauty story'],
    ['cancelled', 'Street campaign'],
    ['abroad', 'Resort preview'],
    ['confirmed', 'Festive campaign'],
  ]) {
    await page.goto(`/staff/bookings/${(await findBooking(backend, title)).id}`);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await phone.captureScreen(`bookings/detail-${name}`);
  }
  await scrollToSection(phone, 'Agency only');
  await phone.captureScreen('bookings/detail-terms');
  await phone.pressButton('More actions');
  await phone.captureScreen('bookings/detail-actions');
  await phone.pressButton('Cancel booking');
  await phone.captureScreen('bookings/detail-cancel-question');
});

test('option confirmed offline', async ({ page, phone }) => {
  await phone.openAs('staff', `/staff/bookings?date=${getAgencyDate(4)}`);
  await expect(phone.getText('Tara Pillai')).toBeVisible();
  await phone.setOffline(true);
  await phone.pressButton(/Tara Pillai/);
  await phone.pressButton('Confirm booking');
  await phone.captureScreen('bookings/detail-confirm-question');
  await phone.pressButton('Confirm');
  await expect(phone.getText('Waiting to send', { exact: true }).last()).toBeVisible();
  await phone.captureScreen('bookings/detail-queued');
  await page.goBack();
  await phone.captureScreen('bookings/agenda-queued');
});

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
  await expect(phone.getText('You can still save.')).toBeVisible();
  await scrollToSection(phone, 'When');
  await phone.captureScreen('bookings/form-overlap');

  await phone.getInput('Rate').fill('1,25,000');
  await scrollToSection(phone, 'Where');
  await phone.captureScreen('bookings/form-location');
  await phone.getInput('Coordinates or map link').fill('https://maps.app.goo.gl/x7Kq2');
  await phone.captureScreen('bookings/form-short-link');
  await phone.pressButton('Used before');
  await expect(phone.getText('Daylight loft')).toBeVisible();
  await phone.captureScreen('bookings/form-used-before');
  await phone.pressButton(/Haveli courtyard/);
  await scrollToSection(phone, 'Terms');
  await phone.captureScreen('bookings/form-terms');
});

test('pickers', async ({ page, phone }) => {
  await phone.openAs('staff', `/staff/bookings/new?date=${getAgencyDate(3)}`);
  for (const [label, expectedText, name] of [
    ['Model', 'Aarav Thapa', 'model'],
    ['Client', 'Ambar Jewels', 'client'],
    ['Day', 'Day', 'day'],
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

test('long names without a photo', async ({ page, phone, backend }) => {
  const { id, clientId, callDate } = await findBooking(backend, 'Festive campaign');
  const model = await backend.callApi('staff', 'POST', '/models', {
    data: {
      displayName: 'Lakshmipriya Venkataraghavan Subramaniam',
      division: 'new_faces',
      heightCm: 174,
    },
  });
  await backend.callApi('staff', 'PATCH', `/clients/${clientId}`, {
    data: { company: 'Thiruvananthapuram Handloom Weavers’ Cooperative Society' },
  });
  await backend.callApi('staff', 'PATCH', `/bookings/${id}`, {
    data: { modelId: model.id, title: 'Onam festive campaign, print, digital and outdoor' },
  });
  await phone.openAs('staff', '/staff');
  for (const [name, path] of [
    ['dashboard', '/staff'],
    ['agenda', `/staff/bookings?date=${callDate}`],
    ['detail', `/staff/bookings/${id}`],
    ['form', `/staff/bookings/${id}/edit`],
    ['client', `/staff/clients/${clientId}`],
    ['model', `/staff/models/${model.id}`],
  ]) {
    await page.goto(path);
    await expect(phone.getText('Thiruvananthapuram').first()).toBeVisible();
    if (name === 'model') await scrollToSection(phone, 'Next bookings');
    await phone.captureScreen(`bookings/long-names-${name}`);
  }
});

test('edit booking', async ({ phone, backend }) => {
  const { id } = await findBooking(backend, 'Perfume film, night exteriors');
  await phone.openAs('staff', `/staff/bookings/${id}/edit`);
  await expect(phone.getInput('Title')).toBeVisible();
  await phone.captureScreen('bookings/form-edit');
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('agenda and form', async ({ phone }) => {
    await phone.openAs('staff', `/staff/bookings?date=${getAgencyDate(7)}`);
    await expect(phone.getText('Lalitha Raghunathan')).toBeVisible();
    await phone.captureScreen('bookings/small-agenda');
    await phone.pressButton(/Lalitha Raghunathan/);
    await phone.captureScreen('bookings/small-detail');
    await phone.pressButton('Edit booking');
    await scrollToSection(phone, 'When');
    await phone.captureScreen('bookings/small-form');
  });
});
