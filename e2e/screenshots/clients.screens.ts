import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures';

test('clients', async ({ phone }) => {
  await phone.openAs('staff', '/staff/clients');
  await expect(phone.getText('Ambar Jewels')).toBeVisible();
  await phone.captureScreen('clients/list');

  await phone.getInput('Search clients').fill('Zzyzx');
  await expect(phone.getText('No clients found')).toBeVisible();
  await phone.captureScreen('clients/no-results');

  await phone.getInput('Search clients').fill('neel');
  await expect(phone.getText('No clients found')).toBeHidden();
  await phone.pressButton(/Studio Neel/);
  await phone.captureScreen('clients/detail');
  await phone.scrollBy(520);
  await phone.captureScreen('clients/history');

  await phone.pressButton('Edit client');
  await phone.captureScreen('clients/edit');
  await phone.getInput('Contact name').fill('Rhea Sen');
  await phone.setOffline(true);
  await phone.pressButton('Save client');
  await phone.pressButton('Back');
  await expect(phone.getText('1 change waiting to send')).toBeVisible();
  await phone.captureScreen('clients/waiting-to-send');
});

test('clients loading, error and not found', async ({ page, phone }) => {
  await phone.openAs('staff', `/staff/clients/${randomUUID()}`);
  await expect(phone.getText('No longer here')).toBeVisible();
  await phone.captureScreen('clients/not-found');

  await phone.stallRequests('/clients*');
  await page.goto('/staff/clients');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.captureScreen('clients/loading');

  await phone.failRequests('/clients*');
  await page.reload();
  await expect(phone.getText('We couldn’t load this')).toBeVisible();
  await phone.captureScreen('clients/error');
});

test('booking history error', async ({ phone }) => {
  await phone.failRequests('/bookings?*');
  await phone.openAs('staff', '/staff/clients');
  await phone.pressButton(/Loom Denim/);
  await phone.captureWhenVisible('Retry', 'clients/history-error');
});

test.describe('without clients', () => {
  test.use({ seed: 'empty' });

  test('first client', async ({ phone }) => {
    await phone.openAs('staff', '/staff/clients');
    await expect(phone.getText('No clients yet')).toBeVisible();
    await phone.captureScreen('clients/empty');

    await phone.pressButton('Add a client');
    await phone
      .getInput('Company')
      .fill('The Indigo Room Textile and Trading Company of Ahmedabad');
    await phone.getInput('GST number').fill('27AAPFU0939F1ZW');
    await phone.pressButton('Save client');
    await phone.captureScreen('clients/new-invalid');

    await phone.getInput('Contact name').fill('Rhea Sen');
    await phone.getInput('Email').fill('rhea@example.com');
    await phone.getInput('Phone').fill('98765 43210');
    await phone.getInput('GST number').fill('');
    await phone.pressButton('Save client');
    await phone.captureWhenVisible(
      'No bookings with this client',
      'clients/detail-without-bookings',
    );
  });
});
