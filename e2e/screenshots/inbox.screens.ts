import { expect, test } from '../support/fixtures';

test('inbox', async ({ page, phone }) => {
  await phone.openAs('staff', '/staff/enquiries');
  await expect(phone.getText('Studio Neel')).toBeVisible();
  await phone.captureScreen('inbox/list');

  await phone.pressButton(/Studio Neel/);
  await expect(phone.getText('Tara Pillai')).toBeVisible();
  await phone.captureScreen('inbox/detail');
  await phone.getText('ananya@studioneel.test').scrollIntoViewIfNeeded();
  await phone.captureScreen('inbox/detail-end');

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
