import { expect, test } from '../support/fixtures';
import { dragThumbTo } from '../support/sliders';

test('filters', async ({ page, phone }) => {
  await page.goto('/');
  await phone.pressButton('Filters');
  await expect(page.getByRole('slider', { name: 'Minimum height' })).toBeVisible();
  await phone.captureScreen('filters/sheet');

  await dragThumbTo(page, 'Minimum height', '175 cm');
  await dragThumbTo(page, 'Maximum waist', '66 cm');
  await phone.selectOption('ft / in');
  await phone.captureScreen('filters/sheet-inches');

  await page.getByRole('checkbox', { name: 'City: Mumbai' }).click();
  await phone.captureScreen(
    'filters/sheet-choices',
    page.getByRole('checkbox', { name: /^Eyes/ }).last(),
  );

  await phone.pressButton(/^Show \d+ model/);
  await phone.captureScreen('filters/applied');

  await phone.selectOption('Men');
  await expect(phone.getText('No one fits these filters')).toBeVisible();
  await phone.captureScreen('filters/no-results');
});

test('filters before their options load', async ({ page, phone }) => {
  await phone.stallRequests('/models/filter-options');
  await page.goto('/');
  await phone.pressButton('Filters');
  await phone.captureScreen('filters/loading');

  await phone.failRequests('/models/filter-options');
  await page.reload();
  await phone.pressButton('Filters');
  await expect(phone.getText('We couldn’t load this')).toBeVisible();
  await phone.captureScreen('filters/error');
});

test.describe('without models', () => {
  test.use({ seed: 'empty' });

  test('filters empty', async ({ page, phone }) => {
    await page.goto('/');
    await phone.pressButton('Filters');
    await phone.captureWhenVisible('Nothing to filter yet', 'filters/empty');
  });
});
