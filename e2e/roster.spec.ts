import { expect, test } from './support/fixtures';
import { createModelWithPhotos } from './support/portfolios';

test.describe('with an empty database', () => {
  test.use({ seed: 'empty' });

  test('acceptance check 1: each division shows the empty state', async ({ page, phone }) => {
    await page.goto('/');

    for (const division of ['Women', 'Men', 'Talent', 'Creators', 'New Faces']) {
      await phone.selectOption(division);
      await expect(phone.getText('No models in this division yet.')).toBeVisible();
    }
  });

  test('scrolling to the end loads the next page', async ({ page, phone, backend }) => {
    for (let modelNumber = 10; modelNumber < 40; modelNumber += 1) {
      await createModelWithPhotos(backend, { displayName: `Model ${modelNumber}` });
    }
    await page.goto('/');
    await page.getByRole('link', { name: /Model 10/ }).hover();

    await expect(async () => {
      await phone.scrollBy(1500);
      await expect(phone.getText('Model 39')).toBeVisible({ timeout: 500 });
    }).toPass();
  });
});

test('acceptance check 3: the shortlist survives a restart', async ({ page, phone }) => {
  await page.goto('/');
  await phone.pressButton('Add Meher Sethi to shortlist');
  await phone.pressButton('Add Ira Menon to shortlist');

  await page.reload();
  await phone.selectTab('Shortlist');

  await expect(page.getByRole('button', { name: 'Remove Meher Sethi', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove Ira Menon', exact: true })).toBeVisible();
});

test('the scroll position is kept after visiting a profile', async ({ page, phone }) => {
  await page.goto('/');
  const card = page.getByRole('link', { name: /Tara Pillai/ });
  await page.getByRole('link', { name: /Ira Menon/ }).hover();
  await phone.scrollBy(600);
  await card.hover();
  const position = await card.boundingBox();

  await card.click();
  await phone.pressButton('Back');

  await expect.poll(() => card.boundingBox()).toEqual(position);
});

test('the unit chosen on a profile applies to cards after a restart', async ({ page, phone }) => {
  await page.goto('/');
  await page.getByRole('link', { name: /Meher Sethi/ }).click();
  await phone.selectOption('ft / in');

  await page.goto('/');

  await expect(page.getByRole('link', { name: 'Meher Sethi, 5′10″ · Mumbai' })).toBeVisible();
});

test('a roster and a profile already seen open offline after a restart', async ({
  page,
  phone,
}) => {
  await page.goto('/');
  await page.getByRole('link', { name: /Meher Sethi/ }).click();
  await phone.waitForSavedData('shoeEu');
  await page.waitForLoadState('networkidle');

  await phone.setOffline(true);
  await page.goto('/');
  await page.getByRole('link', { name: /Meher Sethi/ }).click();

  await expect(phone.getText('Waist')).toBeVisible();
  const cover = page
    .getByRole('button', { name: /^Photo 1 of/ })
    .locator('img[src^="http"]')
    .last();
  await expect(cover).not.toHaveJSProperty('naturalWidth', 0);
});

test('a request that takes 15 seconds times out and offers Retry', async ({ page, phone }) => {
  await phone.stallRequests('/models?*');
  await page.goto('/');
  await expect(phone.getText('This is taking too long')).toBeVisible({ timeout: 25_000 });

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.pressButton('Retry');

  await expect(phone.getText('Ira Menon')).toBeVisible();
});
