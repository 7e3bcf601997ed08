import { fillBookingForm, findBooking, getAgencyDate } from './support/booking-form';
import { expect, test } from './support/fixtures';

async function openNewBooking(phone, dayOffset = 20) {
  await phone.openAs('staff', `/staff/bookings?date=${getAgencyDate(dayOffset)}`);
  await phone.pressButton('New booking');
}

test('acceptance check 11: a wrap before call blocks saving with an error', async ({
  phone,
  backend,
}) => {
  await openNewBooking(phone);
  await fillBookingForm(phone, { call: '9:00 am', wrap: '8:00 am' });

  await phone.pressButton('Save booking');

  await expect(phone.getText('Wrap must be after call time')).toBeInViewport();
  expect(await findBooking(backend, 'Stepwell story')).toBeUndefined();
});

test('a night shoot is saved with its pasted map link and typed rate', async ({
  page,
  phone,
  backend,
}) => {
  await openNewBooking(phone);
  await fillBookingForm(phone, { call: '8:00 pm', wrap: '5:00 am' });
  await page.getByRole('switch', { name: 'Wraps the next day' }).click();
  await phone.getInput('Rate').fill('1,25,000');

  await phone.pressButton('Save booking');

  await expect(phone.getText('₹1,25,000')).toBeVisible();
  expect(await findBooking(backend, 'Stepwell story')).toMatchObject({
    callTime: `${getAgencyDate(20)}T20:00:00+05:30`,
    wrapTime: `${getAgencyDate(21)}T05:00:00+05:30`,
    lat: 26.9911,
    lng: 75.8512,
  });
});

test('an overlap is named, and the booking can still be saved', async ({ phone }) => {
  await openNewBooking(phone, 3);
  await fillBookingForm(phone, { modelName: 'Kabir Rao' });
  await expect(
    phone.getText('Kabir Rao: Watch commercial for Bandra Picture Company'),
  ).toBeVisible();

  await phone.pressButton('Save booking');

  await expect(phone.getText('Overlaps Watch commercial')).toBeVisible();
});

test('an overlap saved offline is marked on the agenda once it is sent', async ({
  page,
  phone,
}) => {
  await openNewBooking(phone, 3);
  await fillBookingForm(phone, { modelName: 'Kabir Rao' });
  await phone.setOffline(true);
  await phone.pressButton('Save booking');
  await expect(phone.getText('1 change waiting to send')).toBeVisible();

  await phone.setOffline(false);

  await expect(page.getByRole('button', { name: /Kabir Rao.*Ambar Jewels/ })).toContainText(
    'Overlap',
  );
});

test('a cancellation reaches another booker’s open screen', async ({
  phone,
  secondPhone,
  backend,
}) => {
  const { id } = await findBooking(backend, 'Watch commercial');
  await secondPhone.openAs('admin', `/staff/bookings/${id}`);
  await expect(secondPhone.getText('Confirmed', { exact: true })).toBeVisible();
  await phone.openAs('staff', `/staff/bookings/${id}`);

  await phone.pressButton('More actions');
  await phone.pressButton('Cancel booking');
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Cancel booking' }).click();

  await expect(secondPhone.getText('Cancelled', { exact: true })).toBeVisible();
});

test('two bookers’ edits to different fields are both saved', async ({ phone, backend }) => {
  const { id } = await findBooking(backend, 'Watch commercial');
  await phone.openAs('staff', `/staff/bookings/${id}`);
  await phone.pressButton('Edit booking');
  await phone.getInput('Wardrobe').fill('Dark suit');
  await backend.callApi('admin', 'PATCH', `/bookings/${id}`, { data: { notes: 'Bring a coat' } });

  await phone.pressButton('Save booking');

  await expect(phone.getInput('Wardrobe')).toBeHidden();
  expect(await findBooking(backend, 'Watch commercial')).toMatchObject({
    wardrobe: 'Dark suit',
    notes: 'Bring a coat',
  });
});

test('a new booking starts with the linked model and client', async ({ page, phone, backend }) => {
  const { modelId, clientId } = await findBooking(backend, 'Watch commercial');

  await phone.openAs('staff', `/staff/bookings/new?modelId=${modelId}&clientId=${clientId}`);

  await expect(page.getByRole('button', { name: 'Model: Kabir Rao' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Client: Bandra Picture Company' })).toBeVisible();
});
