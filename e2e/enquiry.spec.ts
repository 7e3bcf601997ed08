import {
  ENQUIRY_TEXT,
  fillEnquiryForm,
  openEnquiryForm,
  REF_CODE_PATTERN,
} from './support/enquiry-form';
import { expect, test } from './support/fixtures';

async function listStoredEnquiries(backend) {
  const params = { search: ENQUIRY_TEXT.Company };
  return (await backend.callApi('staff', 'GET', '/enquiries', { params })).items;
}

async function openFilledForm(phone, backend, text = {}) {
  await openEnquiryForm(phone, backend);
  await fillEnquiryForm(phone, text);
}

async function queueEnquiryOffline(phone, backend) {
  await openFilledForm(phone, backend);
  await phone.setOffline(true);
  await phone.pressButton('Send enquiry');
  await expect(phone.getText('Waiting to send')).toBeVisible();
}

test('acceptance check 4: an invalid email shows an inline error and nothing is sent', async ({
  page,
  phone,
  backend,
}) => {
  await openFilledForm(phone, backend, { Email: 'casting@studio' });
  const postedUrls = [];
  page.on('request', (request) => {
    if (request.method() === 'POST') postedUrls.push(request.url());
  });

  await phone.pressButton('Send enquiry');

  await expect(phone.getText('Enter an email like name@company.com')).toBeVisible();
  await expect(phone.getInput('Email')).toBeFocused();
  expect(postedUrls).toEqual([]);
});

test('acceptance check 5: a valid enquiry gets a reference and is new in the inbox with both models', async ({
  page,
  phone,
  secondPhone,
}) => {
  await secondPhone.openAs('staff', '/staff/enquiries?status=new');
  await expect(secondPhone.getText('Studio Neel')).toBeVisible();
  await page.goto('/');
  await phone.pressButton('Add Ira Menon to shortlist');
  await phone.pressButton('Add Anaya Kapoor to shortlist');
  await phone.selectTab('Shortlist');
  await phone.pressButton('Enquire about all');
  await fillEnquiryForm(phone);

  await phone.pressButton('Send enquiry');

  const refCode = await phone.getText(REF_CODE_PATTERN).textContent();
  const inboxRow = secondPhone.page.getByRole('button', { name: refCode });
  await expect(inboxRow).toContainText('Ira and Anaya');
  await expect(inboxRow).toContainText('New');
});

test('the confirmation leads back to the roster', async ({ page, phone }) => {
  await page.goto('/');
  await phone.pressButton('Add Ira Menon to shortlist');
  await phone.selectTab('Shortlist');
  await phone.pressButton('Enquire about all');
  await fillEnquiryForm(phone);
  await phone.pressButton('Send enquiry');

  await phone.pressButton('Back to the roster');

  await expect(page.getByRole('tab', { name: 'Roster' })).toHaveAttribute('aria-selected', 'true');
});

test.describe('on a phone far behind the agency’s time zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('the shoot dates are stored as tapped', async ({ phone, backend }) => {
    await openFilledForm(phone, backend);

    await phone.pressButton('Send enquiry');

    await expect(phone.getText('Enquiry sent')).toBeVisible();
    const [{ dateFrom, dateTo }] = await listStoredEnquiries(backend);
    expect([dateFrom.slice(-2), dateTo.slice(-2)]).toEqual(['12', '14']);
  });
});

test('an unsent form survives a restart', async ({ page, phone, backend }) => {
  await openFilledForm(phone, backend);

  await page.reload();

  await expect(phone.getInput('Message')).toHaveValue(ENQUIRY_TEXT.Message);
});

test('an enquiry made offline survives a restart and is delivered once', async ({
  page,
  phone,
  backend,
}) => {
  await queueEnquiryOffline(phone, backend);
  await page.reload();
  await expect(phone.getText('Waiting to send')).toBeVisible();

  await phone.setOffline(false);

  const refCode = await phone.getText(REF_CODE_PATTERN).textContent();
  expect(await listStoredEnquiries(backend)).toMatchObject([{ refCode }]);
});

test('an enquiry whose response was lost is not duplicated', async ({ page, phone, backend }) => {
  await openFilledForm(phone, backend);
  await page.route(`${backend.apiUrl}/enquiries`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await phone.pressButton('Send enquiry');
  await expect(phone.getText('Waiting to send')).toBeVisible();
  const [{ refCode }] = await listStoredEnquiries(backend);

  await page.unrouteAll();
  await page.reload();

  await expect(phone.getText(refCode)).toBeVisible();
  expect(await listStoredEnquiries(backend)).toHaveLength(1);
});

test('an app killed while sending delivers the enquiry once and leaves no draft', async ({
  page,
  phone,
  backend,
}) => {
  await openFilledForm(phone, backend);
  await page.route(`${backend.apiUrl}/enquiries`, (route) => route.fetch(), { times: 1 });
  await phone.pressButton('Send enquiry');
  await expect.poll(() => listStoredEnquiries(backend)).toHaveLength(1);

  await page.reload();

  await expect(phone.getInput('Message')).toHaveValue('');
  await page.goto('/enquiries');
  await expect(phone.getText('Sent', { exact: true })).toBeVisible();
  expect(await listStoredEnquiries(backend)).toHaveLength(1);
});

test('a queued enquiry is accepted after its model is unpublished', async ({ phone, backend }) => {
  await queueEnquiryOffline(phone, backend);
  const { id } = await backend.findModel('Meher Sethi');
  await backend.callApi('staff', 'PATCH', `/models/${id}`, { data: { published: false } });

  await phone.setOffline(false);

  await expect(phone.getText('Enquiry sent')).toBeVisible();
});
