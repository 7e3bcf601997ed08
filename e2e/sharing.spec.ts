import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';

/** The preview's stand-in for the share sheet opens the link in a new page. */
async function openSharedLink(phone, buttonName) {
  const popup = phone.page.waitForEvent('popup');
  await phone.pressButton(buttonName);
  const webPage = await popup;
  await webPage.waitForLoadState();
  return webPage;
}

/** Returns the in-app path that "Open in Chhavi" leads to. */
async function getAppPath(webPage) {
  const href = await webPage.getByRole('link', { name: 'Open in Chhavi' }).getAttribute('href');
  return href.replace('chhavi://', '/');
}

test('a shared profile opens as a web page that leads back to the app', async ({
  page,
  phone,
  backend,
}) => {
  await page.goto(`/models/${(await backend.findModel('Meher Sethi')).id}`);

  const webPage = await openSharedLink(phone, 'Share profile');

  await expect(webPage.getByRole('heading', { name: 'Meher Sethi' })).toBeVisible();
  await page.goto(await getAppPath(webPage));
  await expect(page.getByRole('button', { name: 'Add Meher Sethi to shortlist' })).toBeVisible();
});

test('a shared shortlist is added to the recipient’s own', async ({ page, phone, secondPhone }) => {
  await secondPhone.page.goto('/');
  await secondPhone.selectOption('Men');
  await secondPhone.pressButton('Add Kabir Rao to shortlist');
  await page.goto('/');
  await phone.pressButton('Add Meher Sethi to shortlist');
  await phone.pressButton('Add Ira Menon to shortlist');
  await phone.selectTab('Shortlist');
  const webPage = await openSharedLink(phone, 'Share shortlist');

  await secondPhone.page.goto(await getAppPath(webPage));
  await secondPhone.pressButton('Add 2 to my shortlist');
  await secondPhone.pressButton('View my shortlist');

  await expect(secondPhone.getText('Your shortlist', { exact: true })).toBeVisible();
  await expect(secondPhone.getText(/^(Kabir Rao|Meher Sethi|Ira Menon)$/)).toHaveText([
    'Kabir Rao',
    'Meher Sethi',
    'Ira Menon',
  ]);
});

test('the profile downloads a comp card', async ({ page, phone, backend }) => {
  await page.goto(`/models/${(await backend.findModel('Meher Sethi')).id}`);
  const downloadEvent = page.context().waitForEvent('download');

  await phone.pressButton(/Download comp card/);

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('Meher-Sethi-comp-card.pdf');
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF/);
});

test('an unpublished model’s links open a page that says they are unavailable', async ({
  page,
  backend,
}) => {
  const { id } = await backend.findModel('Tara Pillai');

  await backend.callApi('staff', 'PATCH', `/models/${id}`, { data: { published: false } });

  for (const path of [
    `/share/models/${id}`,
    `/share/shortlist?ids=${id}`,
    `/models/${id}/comp-card.pdf`,
  ]) {
    await page.goto(backend.apiUrl + path);
    await expect(page.getByRole('heading', { name: 'This link isn’t available' })).toBeVisible();
  }
});
