import { randomUUID } from 'node:crypto';
import accounts from '../../dev/accounts.json';
import { findBooking, getAgencyDate } from '../support/booking-form';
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

test('agenda offline', async ({ page, phone }) => {
  await phone.openAs('staff', '/staff/bookings');
  await phone.waitForSavedData('Ira Menon');
  await phone.setOffline(true);
  await page.clock.setSystemTime(Date.now() + 60_000);
  await page.reload();
  await expect(phone.getText('Showing what was saved')).toBeVisible();
  await phone.captureScreen('bookings/agenda-offline-saved');

  await phone.pressButton('Next week');
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  await phone.captureScreen('bookings/agenda-offline');
});

test('booking loading, error and refusal', async ({ page, phone, backend }) => {
  const { id } = await findBooking(backend, 'Summer cottons');
  await phone.stallRequests(`/bookings/${id}`);
  await phone.openAs('staff', `/staff/bookings/${id}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.captureScreen('bookings/detail-loading');

  await phone.failRequests(`/bookings/${id}`);
  await page.reload();
  await expect(phone.getText('We couldn’t load this')).toBeVisible();
  await phone.captureScreen('bookings/detail-error');

  await page.unrouteAll();
  await phone.pressButton('Retry');
  await phone.pressButton('Confirm booking');
  await backend.callApi('admin', 'PATCH', `/bookings/${id}`, { data: { status: 'cancelled' } });
  await phone.pressButton('Confirm');
  await expect(page.getByRole('alert')).toBeVisible();
  await phone.captureScreen('bookings/detail-refused');
});

test('deleted account', async ({ phone, backend }) => {
  await backend.callApi('talent', 'DELETE', '/me', {
    data: { password: accounts.talent.password },
  });
  await phone.openAs('staff', `/staff/bookings?date=${getAgencyDate(-9)}`);
  await expect(phone.getText('Noor Qureshi')).toBeVisible();
  await phone.captureScreen('bookings/deleted-account-agenda');

  await phone.pressButton(/Meher Sethi.*6:30 am – 5:30 pm/);
  await phone.captureWhenVisible('Account deleted', 'bookings/deleted-account-detail');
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
  await phone.captureWhenVisible('Contact and booking history', 'bookings/detail-terms');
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
    await phone.captureWhenVisible('Thiruvananthapuram', `bookings/long-names-${name}`);
  }
});
