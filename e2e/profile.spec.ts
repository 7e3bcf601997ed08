import { expect, test } from './support/fixtures';
import { performTouch, swipeLeft } from './support/gestures';

test.beforeEach(async ({ page, phone, backend }) => {
  await page.goto(`/models/${(await backend.findModel('Meher Sethi')).id}`);
  await expect(phone.getText('01 / 07')).toBeVisible();
});

function getPhotoBox(viewer) {
  return viewer.getByRole('img', { name: 'Photo 1 of 7' }).first().boundingBox();
}

async function getPhotoWidth(viewer) {
  return (await getPhotoBox(viewer)).width;
}

async function openViewer(page) {
  await page.getByRole('button', { name: 'Photo 1 of 7', exact: true }).click();
  const viewer = page.getByRole('dialog');
  // The gallery takes gestures only after it has measured itself, which centres the photo.
  await expect(async () => {
    const { y, height } = await getPhotoBox(viewer);
    expect(y + height / 2).toBeCloseTo(page.viewportSize().height / 2, 0);
  }).toPass();
  return viewer;
}

async function doubleTapPhoto(page) {
  await page.touchscreen.tap(195, 400);
  await page.touchscreen.tap(195, 400);
}

test('a swipe moves the gallery to the next picture', async ({ page, phone }) => {
  await swipeLeft(page);

  await expect(phone.getText('02 / 07')).toBeVisible();
});

test('the gallery preloads the next picture', async ({ page }) => {
  const nextPicture = page
    .getByRole('button', { name: 'Photo 2 of 7', exact: true })
    .locator('img[src^="http"]');

  await expect(nextPicture).not.toHaveJSProperty('naturalWidth', 0);
});

test('a mosaic tile opens the viewer at that item', async ({ page, phone }) => {
  await phone.scrollBy(600);
  await phone.pressButton('Open photo 2 of 7');

  await expect(page.getByRole('dialog').getByText('02 / 07')).toBeVisible();
});

test('the play pill on a video slide opens the video', async ({ page, phone }) => {
  for (const position of ['02', '03']) {
    await swipeLeft(page);
    await expect(phone.getText(`${position} / 07`)).toBeVisible();
  }
  await page.getByRole('button', { name: 'Video 3 of 7', exact: true }).hover();
  const pill = phone.getText(/^0:\d\d$/).first();
  await expect(pill).toBeInViewport();
  const { x, y } = await pill.boundingBox();

  await page.touchscreen.tap(x, y);

  await expect(page.locator('video')).toHaveJSProperty('paused', false);
});

test('a swipe moves the viewer to the next picture', async ({ page }) => {
  const viewer = await openViewer(page);

  await swipeLeft(page);

  await expect(viewer.getByText('02 / 07')).toBeVisible();
});

test('a pinch zooms the picture', async ({ page }) => {
  const viewer = await openViewer(page);

  await performTouch(
    page,
    [
      { x: 170, y: 400 },
      { x: 60, y: 400 },
    ],
    [
      { x: 220, y: 400 },
      { x: 330, y: 400 },
    ],
  );

  await expect.poll(() => getPhotoWidth(viewer)).toBeGreaterThan(500);
});

test('a double tap zooms the picture', async ({ page }) => {
  const viewer = await openViewer(page);

  await doubleTapPhoto(page);

  await expect.poll(() => getPhotoWidth(viewer)).toBeGreaterThan(1000);
});

test('hiding the controls keeps the zoom', async ({ page }) => {
  const viewer = await openViewer(page);
  await doubleTapPhoto(page);
  await expect.poll(() => getPhotoWidth(viewer)).toBe(1170);

  await page.touchscreen.tap(195, 400);

  await expect(viewer.getByRole('button', { name: 'Close' })).toBeHidden();
  expect(await getPhotoWidth(viewer)).toBe(1170);
});

test('a tap hides the viewer’s controls', async ({ page }) => {
  const viewer = await openViewer(page);

  await page.mouse.click(195, 400);

  await expect(viewer.getByRole('button', { name: 'Close' })).toBeHidden();
});

test('a downward swipe closes the viewer', async ({ page }) => {
  const viewer = await openViewer(page);

  await performTouch(page, [
    { x: 195, y: 300 },
    { x: 195, y: 600 },
  ]);

  await expect(viewer).toBeHidden();
});

test('a video plays, and seeks where the scrubber is pressed', async ({ page, phone }) => {
  await openViewer(page);
  await phone.pressButton(/^Show video/);
  const video = page.locator('video');
  await expect(video).toHaveJSProperty('paused', false);
  await phone.pressButton('Pause');

  await page.getByRole('slider').click();

  await expect
    .poll(() => video.evaluate((element) => element.currentTime / element.duration))
    .toBeCloseTo(0.5, 1);
});

test('an unpublished model’s saved profile becomes the not-found state', async ({
  page,
  phone,
  backend,
}) => {
  await phone.waitForSavedData('shoeEu');
  const { id } = await backend.findModel('Meher Sethi');
  await backend.callApi('staff', 'PATCH', `/models/${id}`, { data: { published: false } });

  await page.clock.setSystemTime(Date.now() + 60_000);
  await page.reload();

  await expect(phone.getText('This profile isn’t available')).toBeVisible();
});
