import { expect, test } from '../support/fixtures';
import { createModelWithPhotos } from '../support/portfolios';

test('roster', async ({ page, phone }) => {
  await page.goto('/');
  await phone.pressButton('Add Ira Menon to shortlist');
  await phone.captureScreen('roster/loaded');

  await phone.getInput('Search by name').fill('ra');
  await expect(page.getByRole('radio', { name: 'All' })).toBeVisible();
  await phone.captureScreen('roster/search');

  await phone.getInput('Search by name').fill('Zzyzx');
  await expect(phone.getText('No one called')).toBeVisible();
  await phone.captureScreen('roster/no-results');
});

test('roster with long names and missing photos', async ({ page, phone, backend }) => {
  const displayNames = ['Lakshmi Priyadarshini Venkataraghavan', 'Lakshmi Rao'];
  for (const displayName of displayNames) {
    await createModelWithPhotos(backend, { displayName, city: 'Thiruvananthapuram' });
  }
  await page.goto('/');
  await phone.getInput('Search by name').fill('Lakshmi');
  for (const name of displayNames) await phone.pressButton(`Add ${name} to shortlist`);
  await phone.captureScreen('roster/long-names');

  await phone.selectTab('Shortlist');
  await phone.captureScreen('shortlist/long-names');

  await phone.pressButton('Enquire about all');
  await expect(phone.getText('Booking enquiry')).toBeVisible();
  await phone.captureScreen('enquiry/form-long-names');

  await phone.pressButton('Add models');
  await phone.captureScreen('enquiry/form-add-models-long-names');
});

test('roster offline', async ({ page, phone }) => {
  await page.goto('/');
  await phone.waitForSavedData('Ira Menon');
  await phone.setOffline(true);
  await page.clock.setSystemTime(Date.now() + 60_000);
  await page.reload();
  await expect(phone.getText('Showing what was saved')).toBeVisible();
  await phone.captureScreen('roster/offline-saved');

  await phone.selectOption('Men');
  await expect(phone.getText('You’re offline', { exact: true })).toBeVisible();
  await phone.captureScreen('roster/offline-unsaved');
});

test('roster loading', async ({ page, phone }) => {
  await phone.stallRequests('/models?*');
  await page.goto('/');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.captureScreen('roster/loading');
});

test('roster error', async ({ page, phone }) => {
  await phone.failRequests('/models?*');
  await page.goto('/');
  await expect(phone.getText('We couldn’t load this')).toBeVisible();
  await phone.captureScreen('roster/error');
});

test.describe('without models', () => {
  test.use({ seed: 'empty' });

  test('roster empty', async ({ page, phone }) => {
    await page.goto('/');
    await phone.selectOption('New Faces');
    await expect(phone.getText('No models in this division yet.')).toBeVisible();
    await phone.captureScreen('roster/empty');
  });
});
