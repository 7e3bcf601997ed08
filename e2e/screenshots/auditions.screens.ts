import { getAgencyDate } from '../support/booking-form';
import { expect, test } from '../support/fixtures';
import { createLongNamedModel } from '../support/long-text';

const MONTH_MS = 30 * 24 * 3_600_000;
const TITLE = 'Bridal couture week casting';

test('talent auditions', async ({ page, phone }) => {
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
  await phone.failRequests('/assignments/*', 409, 'Answers closed when this audition started.');
  await phone.pressButton('I’ll attend');
  await phone.captureWhenVisible('Answers closed', 'auditions/talent-refused');

  await page.unrouteAll();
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

test('auditions without data', async ({ page, phone, backend }) => {
  await phone.stallRequests('/auditions?*');
  await phone.openAs('talent', '/talent/auditions');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.captureScreen('auditions/loading');

  await phone.failRequests('/auditions?*');
  await page.reload();
  await phone.captureWhenVisible('We couldn’t load this', 'auditions/error');

  await page.unrouteAll();
  await backend.setTime(new Date(Date.now() + MONTH_MS));
  await phone.openAs('talent', '/talent/auditions');
  await phone.captureWhenVisible('No upcoming auditions', 'auditions/talent-empty');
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
  await phone.captureWhenVisible('Delete audition', 'auditions/staff-detail-end');

  await phone.pressButton('Edit audition');
  await phone.pressButton(/^Time: /);
  await phone.selectOption(':30');
  await phone.pressButton(/^Use /);
  await phone.captureWhenVisible('clears the answers', 'auditions/staff-edit');
});

test('audition with long text and many models', async ({ phone, backend }) => {
  const { items: models } = await backend.callApi(null, 'GET', '/models?limit=6');
  const ownModels = [await createLongNamedModel(backend), await backend.findModel('Meher Sethi')];
  const { id } = await backend.callApi('staff', 'POST', '/auditions', {
    data: {
      title: 'Thiruvananthapuram handloom week, opening and closing shows',
      startsAt: `${getAgencyDate(1)}T12:30`,
      place: 'Kanakakkunnu Palace, Sooryakanthi Road, Nanthancodu, Thiruvananthapuram 695033',
      modelIds: [...ownModels, ...models].map((model) => model.id),
    },
  });
  await phone.openAs('staff', '/staff/auditions');
  await phone.captureWhenVisible('handloom week', 'auditions/staff-list-long-text');
  await phone.getText('handloom week').click();
  await phone.captureWhenVisible('Lakshmipriya', 'auditions/staff-detail-long-text');
  await phone.getText('Lakshmipriya').click();
  await phone.pressButton('Remove from audition');
  await phone.captureWhenVisible('leaves their list', 'auditions/staff-remove');

  await phone.openAs('talent', `/talent/auditions/${id}`);
  await phone.captureWhenVisible('Kanakakkunnu', 'auditions/talent-long-text');
});

test('new audition with models', async ({ page, phone }) => {
  await phone.openAs('staff', '/staff/auditions/new');
  await phone.pressButton('Add models');
  for (const name of ['Aarav Thapa', 'Aditi Rathore']) await phone.getText(name).click();
  await phone.pressButton('Add 2 models');
  await phone.captureScreen(
    'auditions/staff-new-models',
    page.getByRole('button', { name: 'Add models' }),
  );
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
