import { expect, test } from '../support/fixtures';

const TITLE = 'Bridal couture week casting';

test('talent auditions', async ({ phone }) => {
  await phone.openAs('talent', '/talent/auditions');
  await expect(phone.getText(TITLE)).toBeVisible();
  await phone.captureScreen('auditions/talent-upcoming');

  await phone.selectOption('Past');
  await expect(phone.getText('Ambar Jewels heritage')).toBeVisible();
  await phone.captureScreen('auditions/talent-past');
  await phone.getText('Ambar Jewels heritage').click();
  await phone.captureScreen('auditions/talent-closed');

  await phone.pressButton('Back');
  await phone.selectOption('Upcoming');
  await phone.getText(TITLE).click();
  await phone.captureScreen('auditions/talent-unanswered');
  await phone.pressButton('I’ll attend');
  await expect(phone.getText('Answer saved')).toBeVisible();
  await phone.captureScreen('auditions/talent-attending');

  await phone.setOffline(true);
  await phone.pressButton('Decline');
  await phone.captureScreen('auditions/talent-declined-offline');
  await phone.pressButton('Back');
  await phone.captureScreen('auditions/talent-waiting');
});

test('talent audition that is gone', async ({ phone }) => {
  await phone.openAs('talent', `/talent/auditions/${crypto.randomUUID()}`);
  await expect(phone.getText('This audition is off')).toBeVisible();
  await phone.captureScreen('auditions/not-found');
});

test('auditions loading', async ({ page, phone }) => {
  await phone.stallRequests('/auditions?*');
  await phone.openAs('talent', '/talent/auditions');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.captureScreen('auditions/loading');
});

test('staff auditions', async ({ phone }) => {
  await phone.openAs('staff', '/staff/auditions');
  await expect(phone.getText(TITLE)).toBeVisible();
  await phone.captureScreen('auditions/staff-list');

  await phone.getText(TITLE).click();
  await phone.captureScreen('auditions/staff-detail');
  await phone.getText('Meher Sethi').click();
  await phone.captureScreen('auditions/staff-response');
  await phone.pressButton('Close');

  await phone.pressButton('Add models');
  await phone.getText('Aditi Rathore').click();
  await phone.captureScreen('auditions/staff-add-models');
  await phone.pressButton('Close');

  await phone.pressButton('Delete audition');
  await phone.captureScreen('auditions/staff-delete');
  await phone.pressButton('Cancel');
  await phone.captureScreen('auditions/staff-detail-end');

  await phone.pressButton('Edit audition');
  await phone.pressButton(/^Time: /);
  await phone.selectOption(':30');
  await phone.pressButton(/^Use /);
  await phone.captureScreen('auditions/staff-edit');
});

test.describe('without auditions', () => {
  test.use({ seed: 'empty' });

  test('first audition', async ({ phone }) => {
    await phone.openAs('staff', '/staff/auditions');
    await expect(phone.getText('No upcoming auditions')).toBeVisible();
    await phone.captureScreen('auditions/staff-empty');

    await phone.pressButton('New audition');
    await phone.captureScreen('auditions/staff-new');
    await phone.pressButton('Create audition');
    await expect(phone.getText('Choose a date')).toBeVisible();
    await phone.captureScreen('auditions/staff-new-errors');
  });
});
