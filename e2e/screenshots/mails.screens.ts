import accounts from '../../dev/accounts.json';
import { inviteStaff } from '../support/accounts';
import { getAgencyDate } from '../support/booking-form';
import { expect, test } from '../support/fixtures';
import { LONG_EMAIL } from '../support/long-text';

async function captureMail(phone, backend, subjectStart, name) {
  const findMail = async () =>
    (await backend.getMails()).find(({ subject }) => subject.startsWith(subjectStart));
  await expect.poll(findMail).toBeDefined();
  await phone.page.setContent((await findMail()).html);
  await phone.captureScreen(`mails/${name}`);
}

test('account mails', async ({ phone, backend }) => {
  await inviteStaff(backend, LONG_EMAIL);
  await captureMail(phone, backend, 'You’re invited', 'invitation');
  await backend.callApi(null, 'POST', '/auth/reset-request', {
    data: { email: accounts.staff.email },
  });
  await captureMail(phone, backend, 'Reset your', 'password-reset');
});

test('enquiry mails', async ({ phone, backend }) => {
  const models = [await backend.findModel('Meher Sethi'), await backend.findModel('Kabir Rao')];
  await backend.callApi(null, 'POST', '/enquiries', {
    headers: { 'X-Device-Id': crypto.randomUUID() },
    data: {
      name: 'Lakshminarayanan Venkataraghavan',
      company: 'Bandra Picture Company',
      email: LONG_EMAIL,
      phone: '98765 43210',
      dateFrom: getAgencyDate(10),
      dateTo: getAgencyDate(12),
      city: 'Jaipur',
      usage: 'campaign',
      budgetNote: 'About 1.5 lakh per model, per day',
      message: 'Three-day festive campaign, print and digital.\nTravel and stay are covered.',
      modelIds: models.map(({ id }) => id),
    },
  });
  await captureMail(phone, backend, 'We have your enquiry', 'enquiry-receipt');
  await captureMail(phone, backend, 'New enquiry', 'enquiry-staff');
  await phone.captureWhenVisible('Reply by email', 'mails/enquiry-staff-end');
});

test('booking mails', async ({ phone, backend }) => {
  const { items } = await backend.callApi('talent', 'GET', '/bookings?status=option');
  const [heldOption, releasedOption] = items;
  for (const [booking, data, subjectStart, name] of [
    [heldOption, { status: 'confirmed' }, 'Confirmed', 'confirmed'],
    [heldOption, { locationName: 'Panna Meena stepwell' }, 'Changed', 'changed'],
    [heldOption, { status: 'cancelled' }, 'Cancelled', 'cancelled'],
    [releasedOption, { status: 'cancelled' }, 'Option released', 'released'],
  ]) {
    await backend.callApi('staff', 'PATCH', `/bookings/${booking.id}`, { data });
    await captureMail(phone, backend, subjectStart, `booking-${name}`);
  }
});

test('audition mails', async ({ phone, backend }) => {
  const model = await backend.findModel('Meher Sethi');
  const { id } = await backend.callApi('staff', 'POST', '/auditions', {
    data: {
      title: 'Handloom week casting',
      startsAt: `${getAgencyDate(5)}T11:00`,
      place: 'The Atelier, 14 Rampart Row, Kala Ghoda, Mumbai',
      brief: 'A short walk in two looks, then portraits by the window.',
      bring: 'Nude heels and your comp card',
      modelIds: [model.id],
    },
  });
  await captureMail(phone, backend, 'New audition', 'audition-assigned');
  await backend.callApi('staff', 'PATCH', `/auditions/${id}`, {
    data: { startsAt: `${getAgencyDate(6)}T15:30` },
  });
  await captureMail(phone, backend, 'Audition moved', 'audition-moved');
  await backend.callApi('staff', 'PATCH', `/auditions/${id}`, {
    data: { place: 'Mehboob Studio, Hill Road, Bandra, Mumbai' },
  });
  await captureMail(phone, backend, 'Audition venue', 'audition-relocated');
  await backend.callApi('staff', 'DELETE', `/auditions/${id}`);
  await captureMail(phone, backend, 'Audition cancelled', 'audition-cancelled');
});
