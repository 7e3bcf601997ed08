import { fillTimesAndLocation, findEnquiry } from './support/booking-form';
import { fillEnquiryForm, openEnquiryForm } from './support/enquiry-form';
import { expect, test } from './support/fixtures';

async function openFilledConversion(phone, backend, search, role = 'staff') {
  const enquiry = await findEnquiry(backend, search);
  await phone.openAs(role, `/staff/enquiries/${enquiry.id}`);
  await phone.pressButton('Convert to booking');
  await fillTimesAndLocation(phone);
  return enquiry;
}

async function listBookings(backend, enquiryId) {
  return (await backend.callApi('staff', 'GET', '/bookings', { params: { enquiryId } })).items;
}

test('acceptance check 6: a converted enquiry is a confirmed booking with a dot on the talent’s calendar', async ({
  phone,
  secondPhone,
  backend,
}) => {
  await openEnquiryForm(phone, backend, ['Meher Sethi', 'Tara Pillai']);
  await fillEnquiryForm(phone);
  await phone.pressButton('Send enquiry');
  await expect(phone.getText('Enquiry sent')).toBeVisible();
  await secondPhone.openAs('talent', '/talent');
  await secondPhone.pressButton('Next month');
  await openFilledConversion(phone, backend, 'Gulmohar');

  await phone.pressButton('Create 6 bookings');

  await expect(phone.getText('Converted', { exact: true })).toBeVisible();
  await secondPhone.pressButton(/^\w+ 12 .*\d confirmed/);
  await expect(secondPhone.page.getByRole('button', { name: 'Gulmohar Studio' })).toContainText(
    'Confirmed',
  );
});

test('an enquiry from a known client is booked for that client', async ({ phone, backend }) => {
  const enquiry = await openFilledConversion(phone, backend, 'Loom Denim');
  await phone.selectOption('Option');

  await phone.pressButton('Create 2 options');

  await expect(phone.getText('Converted', { exact: true })).toBeVisible();
  const { items: clients } = await backend.callApi('staff', 'GET', '/clients', {
    params: { search: 'Loom Denim' },
  });
  const expectedBooking = { clientId: clients[0].id, status: 'option' };
  expect(clients).toHaveLength(1);
  expect(await listBookings(backend, enquiry.id)).toMatchObject([expectedBooking, expectedBooking]);
});

test('a second booker is told that the enquiry is already converted', async ({
  phone,
  secondPhone,
  backend,
}) => {
  const enquiry = await openFilledConversion(phone, backend, 'Loom Denim');
  await openFilledConversion(secondPhone, backend, 'Loom Denim', 'admin');
  await phone.pressButton('Create 2 bookings');
  await expect(phone.getText('Converted', { exact: true })).toBeVisible();

  await secondPhone.pressButton('Create 2 bookings');

  await expect(secondPhone.getText('This enquiry has already been converted.')).toBeVisible();
  expect(await listBookings(backend, enquiry.id)).toHaveLength(2);
});

test('offline, converting says that it needs a connection and keeps the input', async ({
  phone,
  backend,
}) => {
  await openFilledConversion(phone, backend, 'Loom Denim');
  await phone.setOffline(true);

  await phone.pressButton('Create 2 bookings');

  await expect(phone.getText('This needs a connection')).toBeVisible();
  await expect(phone.getInput('Location name')).toHaveValue('Panna Meena stepwell');
});
