import { expect, test } from '../support/fixtures';

async function findModelIds(backend, names) {
  return Promise.all(names.map(async (name) => (await backend.findModel(name)).id));
}

test('shared shortlist', async ({ page, phone, backend }) => {
  const ids = await findModelIds(backend, ['Meher Sethi', 'Tara Pillai', 'Kabir Rao']);
  await page.goto(`/shared-shortlist?ids=${ids},${crypto.randomUUID()}`);
  await expect(phone.getText('Kabir Rao')).toBeVisible();
  await phone.captureScreen('sharing/shared-shortlist');

  await phone.pressButton('Add 3 to my shortlist');
  await phone.captureScreen('sharing/shared-shortlist-added');

  await page.goto(`/shared-shortlist?ids=${crypto.randomUUID()}`);
  await expect(phone.getText('This shortlist is out of date')).toBeVisible();
  await phone.captureScreen('sharing/shared-shortlist-empty');
});

test('web pages', async ({ page, phone, backend }) => {
  const ids = await findModelIds(backend, ['Meher Sethi', 'Tara Pillai', 'Kabir Rao']);
  await page.goto(`${backend.apiUrl}/share/models/${ids[0]}`);
  await phone.captureScreen('web/model');
  await phone.captureScreen('web/model-stats', phone.getText('Download comp card'));
  await phone.captureScreen('web/model-portfolio', page.locator('.portfolio .landscape'));
  await phone.captureScreen('web/model-contact', page.getByRole('link').last());

  await page.goto(`${backend.apiUrl}/share/shortlist?ids=${ids}`);
  await phone.captureScreen('web/shortlist');
  await phone.captureScreen('web/shortlist-end', page.getByRole('link').last());

  await page.goto(`${backend.apiUrl}/share/models/${crypto.randomUUID()}`);
  await phone.captureScreen('web/unavailable');
});
