import { randomUUID } from 'node:crypto';
import { findEnquiry, getAgencyDate, scrollToSection } from '../support/booking-form';
import { expect, test } from '../support/fixtures';

test('inbox', async ({ page, phone }) => {
  await phone.openAs('staff', '/staff/enquiries');
  await expect(phone.getText('Studio Neel')).toBeVisible();
  await phone.captureScreen('inbox/list');

  await phone.pressButton(/Studio Neel/);
  await expect(phone.getText('Tara Pillai')).toBeVisible();
  await phone.captureScreen('inbox/detail');
  await phone.captureWhenVisible('Bandra Picture Company', 'inbox/detail-end');

  await phone.pressButton('Status');
  await phone.captureScreen('inbox/detail-status');
  await phone.setOffline(true);
  await phone.pressButton(/^In progress/);
  await phone.getText('Studio Neel', { exact: true }).scrollIntoViewIfNeeded();
  await phone.captureScreen('inbox/detail-waiting');
  await phone.setOffline(false);

  await phone.pressButton('Back');
  await phone.getInput('Reference, name or company').fill('kora');
  await phone.pressButton(/Kora Handloom/);
  await expect(phone.getText('Wedding silks, shot')).toBeVisible();
  await phone.captureScreen('inbox/detail-converted');

  await phone.pressButton('Back');
  await phone.getInput('Reference, name or company').fill('Zzyzx');
  await expect(phone.getText('No enquiries found')).toBeVisible();
  await phone.captureScreen('inbox/no-results');

  await page.goto('/staff/enquiries/unknown');
  await expect(phone.getText('We couldn’t find that enquiry')).toBeVisible();
  await phone.captureScreen('inbox/detail-not-found');
});

test('enquiry loading, error and refusal', async ({ page, phone, backend }) => {
  const { id } = await findEnquiry(backend, 'Sana Mirza');
  await phone.stallRequests(`/enquiries/${id}`);
  await phone.openAs('staff', `/staff/enquiries/${id}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.captureScreen('inbox/detail-loading');

  await phone.failRequests(`/enquiries/${id}`);
  await page.reload();
  await expect(phone.getText('We couldn’t load this')).toBeVisible();
  await phone.captureScreen('inbox/detail-error');

  await page.unrouteAll();
  await phone.pressButton('Retry');
  await phone.pressButton('Status');
  await phone.failRequests(`/enquiries/${id}`, 409, 'This enquiry has already been converted.');
  await phone.pressButton(/^Closed/);
  await expect(page.getByRole('alert')).toBeVisible();
  await phone.captureScreen('inbox/detail-refused');
});

test('long names without a photo', async ({ page, phone, backend }) => {
  const model = await backend.callApi('staff', 'POST', '/models', {
    data: {
      displayName: 'Lakshmipriya Venkataraghavan Subramaniam',
      division: 'new_faces',
      heightCm: 174,
    },
  });
  await backend.callApi(null, 'POST', '/enquiries', {
    headers: { 'Idempotency-Key': randomUUID(), 'X-Device-Id': randomUUID() },
    data: {
      name: 'Padmanabhan Gopalakrishnan Namboothiripad',
      company: 'Thiruvananthapuram Handloom Weavers’ Cooperative Society',
      email: 'padmanabhan.gopalakrishnan@thiruvananthapuramhandloom.test',
      phone: '98765 43210',
      dateFrom: getAgencyDate(15),
      dateTo: getAgencyDate(26),
      city: 'Thiruvananthapuram and Kanyakumari',
      usage: 'e-commerce',
      message: 'Any two days within these dates, for our Onam catalogue.',
      modelIds: [model.id],
    },
  });
  await page.clock.setSystemTime(Date.now() + 40 * 60_000);
  await phone.openAs('staff', '/staff/enquiries');
  await expect(phone.getText('Thiruvananthapuram Handloom')).toBeVisible();
  await phone.captureScreen('inbox/long-names-list');

  await phone.pressButton(/Thiruvananthapuram/);
  await expect(phone.getText('Onam catalogue')).toBeVisible();
  await phone.captureScreen('inbox/long-names-detail');
  await phone.captureWhenVisible('No bookings on these dates', 'inbox/long-names-detail-end');

  await phone.pressButton('Convert to booking');
  await expect(phone.getInput('Title')).toBeVisible();
  await phone.captureScreen('conversion/long-names');
  await phone.pressButton('Choose a day');
  await scrollToSection(phone, 'When');
  await phone.captureScreen('conversion/no-days');
});

test.describe('without enquiries', () => {
  test.use({ seed: 'empty' });

  test('inbox states', async ({ page, phone }) => {
    await phone.openAs('staff', '/staff/enquiries?status=new');
    await expect(phone.getText('You’re all caught up')).toBeVisible();
    await phone.captureScreen('inbox/empty');

    await phone.failRequests('/enquiries*');
    await phone.selectOption('All');
    await expect(phone.getText('We couldn’t load this')).toBeVisible();
    await phone.captureScreen('inbox/error');

    await phone.stallRequests('/enquiries?*');
    await phone.selectOption('In progress');
    await expect(page.getByRole('progressbar')).toBeVisible();
    await phone.captureScreen('inbox/loading');
  });
});
