import { fillEnquiryForm, markShootDates, openEnquiryForm } from '../support/enquiry-form';
import { expect, test } from '../support/fixtures';

const MODEL_NAMES = ['Meher Sethi', 'Tara Pillai', 'Kabir Rao'];

test('enquiry form', async ({ page, phone, backend }) => {
  await page.goto('/');
  await phone.pressButton('Add Ira Menon to shortlist');
  await openEnquiryForm(phone, backend, MODEL_NAMES);
  await phone.captureScreen('enquiry/form-empty');

  await phone.pressButton('Add models');
  await phone.captureScreen('enquiry/form-add-models');
  await phone.pressButton('Done');

  await markShootDates(phone);
  await phone.captureScreen('enquiry/form-dates');
  await phone.pressButton('Close');

  await phone.pressButton('Send enquiry');
  await phone.captureScreen('enquiry/form-errors');

  await fillEnquiryForm(phone, { Email: 'casting@studio' });
  await phone.pressButton('Send enquiry');
  await phone.captureScreen('enquiry/form-invalid-email', phone.getText('Privacy notice'));

  await page.reload();
  await expect(phone.getText('We kept your unsent enquiry.')).toBeVisible();
  await phone.captureScreen('enquiry/form-resumed');

  await phone.getInput('Email').fill('casting@studio.test');
  await phone.failRequests(
    '/enquiries',
    429,
    'You can send 5 enquiries an hour. Try again in 40 minutes.',
  );
  await phone.pressButton('Send enquiry');
  await expect(phone.getText('Try again in 40 minutes')).toBeVisible();
  await phone.captureScreen('enquiry/form-rate-limited');

  await phone.stallRequests('/enquiries');
  await phone.pressButton('Send enquiry');
  await phone.captureScreen('enquiry/form-sending');
});

test('your enquiries', async ({ page, phone, backend }) => {
  await page.goto('/enquiries');
  await expect(phone.getText('No enquiries yet')).toBeVisible();
  await phone.captureScreen('enquiry/list-empty');

  await openEnquiryForm(phone, backend, MODEL_NAMES);
  await fillEnquiryForm(phone);
  await phone.pressButton('Send enquiry');
  await expect(phone.getText('Enquiry sent')).toBeVisible();
  await phone.captureScreen('enquiry/confirmation-sent');

  await openEnquiryForm(phone, backend, ['Ira Menon']);
  await fillEnquiryForm(phone, { City: 'Goa' });
  await phone.setOffline(true);
  await phone.pressButton('Send enquiry');
  await expect(phone.getText('Waiting to send')).toBeVisible();
  await phone.failRequests('/enquiries', 422, 'We couldn’t find this model on our roster.');
  await phone.setOffline(false);
  await expect(phone.getText('Not sent')).toBeVisible();
  await phone.captureScreen('enquiry/refused');
  await page.unrouteAll();

  await openEnquiryForm(phone, backend, ['Anaya Kapoor', 'Arjun Malhotra']);
  await fillEnquiryForm(phone, { City: 'Mumbai' });
  await phone.setOffline(true);
  await phone.pressButton('Send enquiry');
  await expect(phone.getText('Waiting to send')).toBeVisible();
  await phone.captureScreen('enquiry/confirmation-waiting');

  await phone.pressButton('Back to the roster');
  await phone.selectTab('Shortlist');
  await phone.captureScreen('enquiry/shortlist-link');
  await phone.pressButton(/^Your enquiries/);
  await expect(phone.getText('Anaya and Arjun')).toBeVisible();
  await phone.captureScreen('enquiry/list');

  await phone.pressButton(/Anaya and Arjun/);
  await phone.captureScreen('enquiry/waiting');
  await phone.pressButton('Back');

  await phone.pressButton(/Meher, Tara and Kabir/);
  await phone.captureScreen('enquiry/sent');
  await phone.pressButton('Remove from this phone');
  await phone.captureScreen('enquiry/remove-confirmation');

  await page.goto('/enquiries/unknown');
  await expect(phone.getText('isn’t on this phone')).toBeVisible();
  await phone.captureScreen('enquiry/not-found');
});
