import { expect, test } from '../support/fixtures';
import { dragThumbTo } from '../support/sliders';

async function findModelIds(backend, names) {
  return Promise.all(names.map(async (name) => (await backend.findModel(name)).id));
}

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
  await page.getByRole('checkbox', { name: /^Eyes/ }).last().scrollIntoViewIfNeeded();
  await phone.captureScreen('filters/sheet-choices');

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

test('shared shortlist', async ({ page, phone, backend }) => {
  const ids = await findModelIds(backend, ['Meher Sethi', 'Tara Pillai', 'Kabir Rao']);
  await page.goto(`/shared-shortlist?ids=${ids},${crypto.randomUUID()}`);
  await expect(phone.getText('Kabir Rao')).toBeVisible();
  await phone.captureScreen('sharing/shared-shortlist');

  await phone.pressButton('Add 3 to my shortlist');
  await phone.captureScreen('sharing/shared-shortlist-added');

  await page.goto(`/shared-shortlist?ids=${crypto.randomUUID()}`);
  await expect(phone.getText('No one here')).toBeVisible();
  await phone.captureScreen('sharing/shared-shortlist-empty');
});

test('web pages', async ({ page, phone, backend }) => {
  const ids = await findModelIds(backend, ['Meher Sethi', 'Tara Pillai', 'Kabir Rao']);
  const paths = {
    model: `/share/models/${ids[0]}`,
    shortlist: `/share/shortlist?ids=${ids}`,
    unavailable: `/share/models/${crypto.randomUUID()}`,
    privacy: '/privacy',
  };
  for (const [name, path] of Object.entries(paths)) {
    await page.goto(backend.apiUrl + path);
    await phone.captureScreen(`web/${name}`);
  }
});

test('privacy notice', async ({ page, phone }) => {
  await page.goto('/privacy');
  await expect(phone.getText('When you browse')).toBeVisible();
  await phone.captureScreen('privacy/notice');

  await page.getByRole('button', { name: /@/ }).scrollIntoViewIfNeeded();
  await phone.captureScreen('privacy/contact');
});

test('error recovery', async ({ page, phone, backend }) => {
  await page.route(`${backend.apiUrl}/privacy-notice`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { sections: null } }),
  );
  await page.goto('/privacy');
  await expect(phone.getText('Something went wrong')).toBeVisible();
  await phone.captureScreen('diagnostics/recovery');
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('filters and sharing', async ({ page, phone }) => {
    await page.goto('/');
    await phone.pressButton('Add Ira Menon to shortlist');
    await phone.pressButton('Filters');
    await dragThumbTo(page, 'Minimum height', '175 cm');
    await phone.captureScreen('filters/sheet-small');

    await phone.pressButton(/^Show \d+ model/);
    await phone.captureScreen('filters/applied-small');

    await phone.selectTab('Shortlist');
    await phone.captureScreen('sharing/shortlist-small');

    await page.getByRole('link', { name: /Ira Menon/ }).click();
    await page.getByRole('button', { name: /comp card/ }).scrollIntoViewIfNeeded();
    await phone.captureScreen('sharing/comp-card-small');
  });
});
