import { expect, test } from './support/fixtures';
import { addToPortfolio, createPhotoFile, readVideoFile } from './support/uploads';

// The seeded portfolio has 10 items; 7 are approved.
async function getPortfolio(backend, role = 'staff') {
  const { id } = await backend.findModel('Meher Sethi');
  return backend.callApi(role, 'GET', `/models/${id}`);
}

function getTile(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

test('acceptance check 10: an uploaded photo is pending and hidden until staff approve it', async ({
  page,
  phone,
  secondPhone,
  backend,
}) => {
  await phone.openAs('talent', '/talent/portfolio');
  await addToPortfolio(phone, await createPhotoFile(page));
  await expect(getTile(page, 'Photo 11 of 11, Pending')).toBeVisible();

  const { id: modelId, media } = await getPortfolio(backend);
  const uploadedImages = secondPhone.page.locator(`img[src*="${media[10].id}"]`);
  await secondPhone.page.goto(`/models/${modelId}`);
  await expect(secondPhone.page.locator(`img[src*="${media[6].id}"]`).first()).toBeAttached();
  await expect(uploadedImages).toHaveCount(0);

  await phone.openAs('staff', '/staff/media-approvals');
  await phone.pressButton('Approve all for Meher Sethi');
  await expect(phone.getText('Meher Sethi')).toHaveCount(0);

  await secondPhone.page.clock.setSystemTime(Date.now() + 60_000);
  await secondPhone.page.reload();
  await expect(uploadedImages.first()).toBeAttached();
});

test('a camera-sized photo is stored at 2048 px', async ({ page, phone, backend }) => {
  await phone.openAs('talent', '/talent/portfolio');

  await addToPortfolio(phone, await createPhotoFile(page));

  await expect(getTile(page, 'Photo 11 of 11, Pending')).toBeVisible();
  expect((await getPortfolio(backend)).media[10]).toMatchObject({ width: 1536, height: 2048 });
});

test('a video is uploaded with a poster', async ({ page, phone, backend }) => {
  await phone.openAs('talent', '/talent/portfolio');

  await addToPortfolio(phone, await readVideoFile());

  await expect(getTile(page, 'Video 11 of 11, Pending')).toBeVisible();
  expect((await getPortfolio(backend)).media[10].variants).not.toEqual([]);
});

test('a failed upload survives a restart and is sent on reconnect', async ({ page, phone }) => {
  await phone.openAs('talent', '/talent/portfolio');
  await phone.waitForSavedData('Meher Sethi');
  await phone.setOffline(true);
  await addToPortfolio(phone, await createPhotoFile(page));
  await expect(getTile(page, 'Draft photo, upload failed, retry')).toBeVisible();

  await page.reload();
  await expect(getTile(page, 'Draft photo, upload failed, retry')).toBeVisible();
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'onLine', { value: false, configurable: true });
    navigator.connection.dispatchEvent(new Event('change'));
  });
  await phone.setOffline(false);

  await expect(getTile(page, 'Photo 11 of 11, Pending')).toBeVisible();
});

test('dragging a tile reorders the portfolio', async ({ page, phone, backend }) => {
  const { media } = await getPortfolio(backend);
  await phone.openAs('talent', '/talent/portfolio');
  const draggedTile = getTile(page, 'Photo 2 of 10');
  const targetTile = getTile(page, 'Photo 4 of 10');
  await draggedTile.hover();
  const target = await targetTile.boundingBox();

  await page.mouse.down();
  // A tile grows once its drag is active.
  await expect
    .poll(async () => (await draggedTile.boundingBox()).width)
    .toBeGreaterThan(target.width + 1);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
  await expect.poll(async () => (await targetTile.boundingBox()).y).toBeLessThan(target.y - 1);
  await page.mouse.up();

  await expect.poll(async () => (await getPortfolio(backend)).media[3].id).toBe(media[1].id);
});

test('the chosen cover is the one that visitors see', async ({ page, phone, backend }) => {
  await phone.openAs('talent', '/talent/portfolio');

  await phone.pressButton('Photo 2 of 10');
  await phone.pressButton('Set as cover');

  await expect(getTile(page, 'Photo 2 of 10, Cover')).toBeVisible();
  const { cover, media } = await getPortfolio(backend, null);
  expect(cover.url).toBe(media[1].url);
});

test('a new upload reaches the open approval queue', async ({ page, phone, secondPhone }) => {
  await secondPhone.openAs('staff', '/staff/media-approvals');
  await expect(secondPhone.getText('2 uploads')).toBeVisible();
  await phone.openAs('talent', '/talent/portfolio');

  await addToPortfolio(phone, await createPhotoFile(page));

  await expect(secondPhone.getText('3 uploads')).toBeVisible();
});
