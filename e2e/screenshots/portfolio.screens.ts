import { expect, test } from '../support/fixtures';
import { addToPortfolio, createPhotoFile, createTextFile, readVideoFile } from '../support/uploads';

test('talent portfolio', async ({ page, phone }) => {
  await phone.openAs('talent', '/talent/portfolio');
  await expect(phone.getText('Cover')).toBeVisible();
  await phone.captureScreen('portfolio/talent');

  await phone.pressButton(/^Video/);
  await phone.captureScreen('portfolio/video-sheet');
  await phone.pressButton('Play video');
  await phone.captureScreen('portfolio/video-playing');
  await page.getByRole('button', { name: 'Close' }).last().click();
  await phone.pressButton('Delete');
  await phone.captureScreen('portfolio/delete-confirmation');
  await phone.pressButton('Cancel');

  await phone.pressButton(/Rejected$/);
  await phone.captureScreen('portfolio/rejected-sheet');
  await phone.pressButton('Close');

  await phone.setOffline(true);
  await phone.pressButton(/^Photo 2 of/);
  await phone.pressButton('Set as cover');
  await expect(page.getByRole('button', { name: /Waiting to send/ })).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await phone.captureScreen('portfolio/offline-change');
});

test('portfolio uploads', async ({ page, phone }) => {
  await phone.openAs('talent', '/talent/portfolio');
  await addToPortfolio(
    phone,
    createTextFile('notes.jpg', 'image/jpeg'),
    createTextFile('notes.mp4', 'video/mp4'),
  );
  await expect(phone.getText('See why')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await phone.captureScreen('portfolio/upload-refused');

  await phone.setOffline(true);
  await addToPortfolio(phone, await createPhotoFile(page));
  await expect(phone.getText('Retry', { exact: true })).toBeVisible();
  await phone.scrollBy(2000);
  await phone.captureScreen('portfolio/upload-failed');
  await phone.pressButton('Options for this draft photo');
  await phone.captureScreen('portfolio/draft-sheet');
  await phone.pressButton('Close');

  await phone.stallRequests('/media');
  await addToPortfolio(phone, await createPhotoFile(page, 'woman-01/4'), await readVideoFile());
  await expect(phone.getText('Waiting', { exact: true })).toBeVisible();
  await phone.captureScreen('portfolio/uploading');
});

test('staff portfolio', async ({ phone, backend }) => {
  const { id } = await backend.findModel('Meher Sethi');
  await phone.openAs('staff', `/staff/models/${id}/portfolio`);
  await expect(phone.getText('awaiting approval')).toBeVisible();
  await phone.captureScreen('portfolio/staff');

  await phone.pressButton(/^Photo \d+ of \d+, Rejected$/);
  await phone.captureScreen('portfolio/staff-sheet');
});

test('portfolio empty', async ({ page, phone, backend }) => {
  const { id } = await backend.findModel('Ira Menon');
  const { media } = await backend.callApi('staff', 'GET', `/models/${id}`);
  for (const item of media) await backend.callApi('staff', 'DELETE', `/media/${item.id}`);
  await phone.openAs('staff', `/staff/models/${id}/portfolio`);
  await expect(page.getByRole('heading', { name: 'No photos yet' })).toBeVisible();
  await phone.captureScreen('portfolio/empty');
});

test('portfolio loading and error', async ({ page, phone }) => {
  await phone.stallRequests('/models/*');
  await phone.openAs('talent', '/talent/portfolio');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.captureScreen('portfolio/loading');

  await phone.failRequests('/models/*');
  await page.reload();
  await expect(phone.getText('We couldn’t load this')).toBeVisible();
  await phone.captureScreen('portfolio/error');
});

test('media approvals', async ({ page, phone }) => {
  await phone.openAs('staff', '/staff/media-approvals');
  await expect(phone.getText('2 uploads')).toBeVisible();
  await phone.captureScreen('media-approvals/queue');

  await phone.setOffline(true);
  await phone.pressButton('Approve all for Meher Sethi');
  await expect(phone.getText('Waiting to send').first()).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await phone.captureScreen('media-approvals/offline-change');

  await phone.setOffline(false);
  await expect(phone.getText('Meher Sethi')).toHaveCount(0);
  await phone.pressButton('Approve Kabir Rao’s photo');
  await phone.pressButton('Reject Saanvi Reddy’s photo');
  await expect(phone.getText('Nothing to approve')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await phone.captureScreen('media-approvals/empty');
});

test('media approvals loading', async ({ page, phone }) => {
  await phone.stallRequests('/media/pending*');
  await phone.openAs('staff', '/staff/media-approvals');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.captureScreen('media-approvals/loading');
});
