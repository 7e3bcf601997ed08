import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Lakshmipriya Venkataraghavan Subramaniam';
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

function createUnpublishedModel(backend) {
  return backend.callApi('staff', 'POST', '/models', {
    data: { displayName: LONG_NAME, division: 'new_faces', heightCm: 171, city: 'Coimbatore' },
  });
}

test('staff roster', async ({ backend, phone }) => {
  await createUnpublishedModel(backend);
  await phone.openAs('staff', '/staff/roster');
  await expect(phone.getText('Aarav Thapa')).toBeVisible();
  await phone.captureScreen('model-editing/roster');

  await phone.pressButton('Filter by visibility');
  await phone.captureScreen('model-editing/roster-filter');
  await phone.pressButton(/^Unpublished/);
  await expect(phone.getText(LONG_NAME)).toBeVisible();
  await phone.captureScreen('model-editing/roster-unpublished');

  await phone.selectOption('Men');
  await expect(phone.getText('No models match')).toBeVisible();
  await phone.captureScreen('model-editing/roster-no-results');
});

test('staff roster loading and error', async ({ page, phone }) => {
  await phone.stallRequests('/models');
  await phone.openAs('staff', '/staff/roster');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.captureScreen('model-editing/roster-loading');

  await phone.failRequests('/models');
  await page.reload();
  await expect(phone.getText('We couldn’t load this')).toBeVisible();
  await phone.captureScreen('model-editing/roster-error');
});

test('staff model', async ({ backend, page, phone }) => {
  const model = await backend.findModel('Meher Sethi');
  await phone.openAs('admin', `/staff/models/${model.id}`);
  await expect(phone.getText('Edit details')).toBeVisible();
  await phone.captureScreen('model-editing/model');
  await phone.scrollBy(560);
  await phone.captureScreen('model-editing/model-bookings');
  await phone.captureWhenVisible('Remove account', 'model-editing/model-account');

  await phone.pressButton('Edit details');
  await phone.captureScreen('model-editing/edit');
  await phone.captureWhenVisible('On the public roster', 'model-editing/edit-end');

  await phone.getInput('Waist').fill('6');
  await phone.getInput('Shoe').fill('6');
  await phone.pressButton('Save changes');
  await expect(page.getByRole('alert')).toHaveCount(2);
  await phone.captureScreen('model-editing/edit-errors');

  await phone.getInput('Waist').fill('101');
  await phone.getInput('Shoe').fill('39');
  await phone.failRequests('/models/*', 403, 'You don’t have access to this.');
  await phone.pressButton('Save changes');
  await expect(phone.getText('You don’t have access')).toBeVisible();
  await phone.captureScreen('model-editing/edit-refused');
});

test('staff model offline', async ({ page, phone }) => {
  await phone.openAs('staff', '/staff/roster');
  await phone.pressButton(/^Aarav Thapa/);
  await phone.waitForSavedData('"bio"');
  await phone.setOffline(true);
  await page.getByRole('switch', { name: 'Published' }).click();
  await expect(phone.getText('Waiting to send', { exact: true })).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await phone.captureScreen('model-editing/model-waiting');

  await page.clock.setSystemTime(Date.now() + 60_000);
  await page.goto('/staff/roster');
  await expect(phone.getText('Showing what was saved')).toBeVisible();
  await phone.captureScreen('model-editing/roster-offline');
});

test('staff model without photos', async ({ backend, page, phone }) => {
  const model = await createUnpublishedModel(backend);
  await phone.openAs('staff', `/staff/models/${model.id}`);
  await expect(phone.getText('Add the first photos')).toBeVisible();
  await phone.captureScreen('model-editing/model-without-photos');

  await page.getByRole('switch', { name: 'Published' }).click();
  await expect(phone.getText('Visitors see no photo')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await phone.captureScreen('model-editing/model-published-without-photos');
});

test('staff model loading and not found', async ({ page, phone }) => {
  await phone.openAs('staff', `/staff/models/${UNKNOWN_ID}`);
  await expect(phone.getText('No longer here')).toBeVisible();
  await phone.captureScreen('model-editing/model-not-found');

  await phone.stallRequests('/models/*');
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.captureScreen('model-editing/model-loading');
});

test('talent profile', async ({ page, phone }) => {
  await phone.openAs('talent', '/talent/profile');
  await expect(phone.getText('Edit profile')).toBeVisible();
  await phone.captureScreen('model-editing/profile');
  await phone.scrollBy(3000);
  await phone.captureScreen('model-editing/profile-stats');

  await phone.pressButton(/^Edit profile/);
  await phone.selectOption('ft / in');
  await phone.getInput('Hips in inches').fill('40.5');
  await phone.captureScreen('model-editing/profile-edit-inches');

  await phone.getInput('Instagram').fill('meher sethi');
  await phone.pressButton('Save changes');
  await phone.captureWhenVisible('Enter a handle like', 'model-editing/profile-edit-error');

  await phone.getInput('Instagram').fill('meher.on.set');
  await phone.setOffline(true);
  await phone.pressButton('Save changes');
  await expect(phone.getText('1 change waiting to send.')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await phone.captureScreen('model-editing/profile-waiting', phone.getText('Edit profile'));
});

test('talent profile, unpublished with a long name', async ({ backend, phone }) => {
  const { id } = await backend.findModel('Meher Sethi');
  const data = { displayName: LONG_NAME, city: 'Thiruvananthapuram', published: false };
  await backend.callApi('staff', 'PATCH', `/models/${id}`, { data });
  await phone.openAs('talent', '/talent/profile');
  await expect(phone.getText(LONG_NAME)).toBeVisible();
  await phone.captureScreen('model-editing/profile-long-name');
});

test('talent profile loading and error', async ({ page, phone }) => {
  await phone.stallRequests('/models/*');
  await phone.openAs('talent', '/talent/profile');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.captureScreen('model-editing/profile-loading');

  await phone.failRequests('/models/*');
  await page.reload();
  await expect(phone.getText('We couldn’t load this')).toBeVisible();
  await phone.captureScreen('model-editing/profile-error');
});

test.describe('without models', () => {
  test.use({ seed: 'empty' });

  test('first model', async ({ phone }) => {
    await phone.openAs('staff', '/staff/roster');
    await expect(phone.getText('No models yet')).toBeVisible();
    await phone.captureScreen('model-editing/roster-empty');

    await phone.pressButton('Add a model');
    await phone.captureScreen('model-editing/new');
    await phone.pressButton('Add to roster');
    await expect(phone.getText('Choose a division')).toBeVisible();
    await phone.captureScreen('model-editing/new-errors');
  });
});
