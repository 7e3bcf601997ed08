import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Lakshmipriya Venkataraghavan Subramaniam';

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

  await phone.selectOption('All');
  await phone.getText(LONG_NAME).click();
  await expect(phone.getText('Add the first photos')).toBeVisible();
  await phone.captureScreen('model-editing/model-without-photos');
});

test('staff model', async ({ backend, page, phone }) => {
  const model = await backend.findModel('Meher Sethi');
  await phone.openAs('admin', `/staff/models/${model.id}`);
  await expect(phone.getText('Edit details')).toBeVisible();
  await phone.captureScreen('model-editing/model');
  await phone.getText('meher@chhavi.test').scrollIntoViewIfNeeded();
  await phone.captureScreen('model-editing/model-account');

  await phone.pressButton('Edit details');
  await phone.captureScreen('model-editing/edit');
  await phone.getText('On the public roster').scrollIntoViewIfNeeded();
  await phone.captureScreen('model-editing/edit-end');
  await page.getByRole('switch', { name: 'Published' }).click();
  await expect(phone.getText('Hidden from visitors')).toBeVisible();

  await phone.setOffline(true);
  await phone.pressButton('Save changes');
  await phone.getText('Hidden from visitors').waitFor();
  await page.getByRole('heading', { name: 'Meher Sethi' }).scrollIntoViewIfNeeded();
  await phone.captureScreen('model-editing/model-waiting');
});

test('talent profile', async ({ phone }) => {
  await phone.openAs('talent', '/talent/profile');
  await expect(phone.getText('Edit profile')).toBeVisible();
  await phone.captureScreen('model-editing/profile');
  await phone.getText('Instagram').scrollIntoViewIfNeeded();
  await phone.captureScreen('model-editing/profile-stats');

  await phone.pressButton(/^Edit profile/);
  await phone.selectOption('ft / in');
  await phone.captureScreen('model-editing/profile-edit-inches');

  await phone.getInput('Instagram').fill('meher sethi');
  await phone.pressButton('Save changes');
  await phone.getText('Enter a handle like').scrollIntoViewIfNeeded();
  await phone.captureScreen('model-editing/profile-edit-refused');
});

test('talent profile loading', async ({ page, phone }) => {
  await phone.stallRequests('/models/*');
  await phone.openAs('talent', '/talent/profile');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.captureScreen('model-editing/profile-loading');
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('long name', async ({ backend, phone }) => {
    const model = await createUnpublishedModel(backend);
    await phone.openAs('staff', `/staff/models/${model.id}`);
    await expect(phone.getText('Edit details')).toBeVisible();
    await phone.captureScreen('model-editing/small-model');

    await phone.pressButton('Edit details');
    await phone.getInput('Waist').fill('101');
    await phone.selectOption('ft / in');
    await phone.captureScreen('model-editing/small-edit');
  });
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
