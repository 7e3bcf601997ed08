import { expect, test } from '../support/fixtures';
import { createModelWithPhotos, downloadSeedPhotos } from '../support/portfolios';

test('profile and viewer', async ({ page, phone }) => {
  await page.goto('/');
  await page.getByRole('link', { name: /Meher Sethi/ }).click();
  await expect(phone.getText('Waist')).toBeVisible();
  await phone.captureScreen('profile/top');

  await phone.selectOption('ft / in');
  await phone.scrollBy(470);
  await phone.captureScreen('profile/stats-and-portfolio');
  await phone.scrollBy(2000);
  await phone.captureWhenVisible('Instagram', 'profile/about');

  await phone.pressButton(/^Open video/);
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await expect(page.locator('video')).not.toHaveJSProperty('currentTime', 0);
  await phone.captureScreen('profile/viewer-video');
  await page.getByRole('button', { name: /^Show photo 2/ }).click();
  await phone.captureScreen('profile/viewer-photo');

  await phone.pressButton(/^Show video/);
  await phone.pressButton('Close');
  await expect(page.getByRole('dialog')).toBeHidden();
  await phone.scrollBy(-3000);
  await phone.captureScreen('profile/video-poster');
});

test('viewer with a video that fails to load', async ({ page, phone, backend }) => {
  // In a browser, expo-video leaves the rejection of `play()` unhandled.
  await page.addInitScript(() =>
    window.addEventListener('unhandledrejection', (event) => event.preventDefault()),
  );
  await phone.failRequests('/files/**/video.mp4');
  await page.goto(`/models/${(await backend.findModel('Meher Sethi')).id}`);
  await page.getByRole('button', { name: /^Photo 1 of/, disabled: false }).click();
  await phone.pressButton(/^Show video/);
  await phone.captureWhenVisible('couldn’t be played', 'profile/viewer-video-error');
});

test('profile with a landscape picture', async ({ page, phone, backend }) => {
  const { items } = await backend.callApi(null, 'GET', '/models?limit=100');
  const models = await Promise.all(
    items.map(({ id }) => backend.callApi(null, 'GET', `/models/${id}`)),
  );
  const isLandscape = (item) => item.width > item.height;
  const model = models.find(({ media }) => media.some(isLandscape));
  await page.goto(`/models/${model.id}`);
  await expect(phone.getText('Portfolio')).toBeVisible();
  await phone.scrollBy(2000);
  const tile = page.getByRole('button', {
    name: `Open photo ${model.media.findIndex(isLandscape) + 1} `,
  });
  await phone.captureScreen('profile/landscape-mosaic', tile);

  await tile.click();
  await phone.captureScreen('profile/landscape-viewer');
  await phone.pressButton('Close');
  await expect(page.getByRole('dialog')).toBeHidden();
  await phone.scrollBy(-3000);
  await phone.captureScreen('profile/landscape-gallery');
});

test('profile with little or much content', async ({ page, phone, backend }) => {
  const displayName = 'Lakshmi Priyadarshini Venkataraghavan';
  const sparseModel = await createModelWithPhotos(backend, {
    displayName,
    city: 'Thiruvananthapuram',
  });
  await page.goto(`/models/${sparseModel.id}`);
  await expect(phone.getText('Height')).toBeVisible();
  await phone.captureScreen('profile/no-photos-long-name');

  const photos = await downloadSeedPhotos(backend, 14);
  const fullModel = await createModelWithPhotos(
    backend,
    {
      displayName: 'अनन्या जोशी',
      division: 'talent',
      bustCm: 102,
      waistCm: 84,
      hipsCm: 104,
      shoeEu: 42.5,
      hair: 'Dark brown',
      eyes: 'Dark brown',
    },
    photos,
  );
  await page.goto(`/models/${fullModel.id}`);
  await expect(phone.getText('Portfolio · 14')).toBeVisible();
  await phone.scrollBy(300);
  await phone.captureScreen('profile/long-stats');
  await phone.scrollBy(500);
  await phone.captureScreen('profile/large-portfolio');
});

test('profile states', async ({ page, phone, backend }) => {
  await page.goto('/models/00000000-0000-4000-8000-000000000000');
  await expect(phone.getText('This profile isn’t available')).toBeVisible();
  await phone.captureScreen('profile/not-found');

  const { id } = await backend.findModel('Ira Menon');
  await phone.stallRequests('/models/*');
  await page.goto(`/models/${id}`);
  await phone.captureScreen('profile/loading');
  await page.goto('/');
  await page.getByRole('link', { name: /Ira Menon/ }).click();
  await phone.captureScreen('profile/opening-from-card');

  await phone.failRequests('/models/*');
  await page.goto(`/models/${id}`);
  await expect(phone.getText('Something went wrong')).toBeVisible();
  await phone.captureScreen('profile/error');

  await page.goto(`/models/${(await backend.findModel('Kabir Rao')).id}`);
  await phone.captureWhenVisible('We couldn’t load this', 'profile/error-from-link');

  await page.goto('/no-such-page');
  await expect(phone.getText('This link leads nowhere')).toBeVisible();
  await phone.captureScreen('profile/unknown-link');
});
