import { expect, test } from './support/fixtures';

test('a new client’s phone and GST number are normalised', async ({ phone }) => {
  await phone.openAs('staff', '/staff/clients');
  await phone.pressButton('New client');
  await phone.getInput('Company').fill('Indigo Room');
  await phone.getInput('Contact name').fill('Rhea Sen');
  await phone.getInput('Email').fill('Rhea@Example.com ');
  await phone.getInput('Phone').fill('098765-43210');
  await phone.getInput('GST number').fill('27 aapfu 0939f 1zv');

  await phone.pressButton('Save client');

  await expect(phone.getText('27AAPFU0939F1ZV')).toBeVisible();
  await expect(phone.getText('+91 98765 43210')).toBeVisible();
});

test('a client edited offline is marked until the change is sent', async ({ phone }) => {
  await phone.openAs('staff', '/staff/clients');
  await expect(phone.getText('Loom Denim')).toBeVisible();
  await phone.getInput('Search clients').fill('neel');
  await expect(phone.getText('Loom Denim')).toBeHidden();
  await phone.pressButton(/Studio Neel/);
  await phone.pressButton('Edit client');
  await phone.getInput('Contact name').fill('Rhea Sen');
  await phone.setOffline(true);
  await phone.pressButton('Save client');
  await expect(phone.getText('Waiting to send', { exact: true })).toBeVisible();

  await phone.setOffline(false);

  await expect(phone.getText('Rhea Sen')).toBeVisible();
});

test('a client added from the booking form is chosen in it', async ({ page, phone }) => {
  await phone.openAs('staff', '/staff/bookings/new');
  await phone.pressButton(/^Client:/);
  await phone.pressButton('New client');
  await phone.getInput('Company').fill('Indigo Room');
  await phone.getInput('Contact name').fill('Rhea Sen');
  await phone.getInput('Email').fill('rhea@example.com');
  await phone.getInput('Phone').fill('98765 43210');

  await phone.pressButton('Save client');

  await expect(page.getByRole('button', { name: 'Client: Indigo Room' })).toBeVisible();
});
