import { expect, test } from '../support/fixtures';
import { addToPortfolio, createPhotoFile, createTextFile, readVideoFile } from '../support/uploads';

const LONG_NAME = 'Lakshmipriya Venkataraghavan Subramaniam';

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
  await phone.captureScreen('portfolio/upload-refused', phone.getText('See why'));
  await phone.pressButton('OK');
  await phone.pressButton('Draft video, not accepted');
  await phone.captureScreen('portfolio/refused-draft-sheet');
  await phone.pressButton('Close');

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
  await phone.captureWhenVisible(/^Waiting$/, 'portfolio/uploading');
  await phone.pressButton('Draft video, waiting to upload');
  await phone.captureScreen('portfolio/waiting-draft-sheet');
});

test('staff portfolio', async ({ page, phone, backend }) => {
  const { id } = await backend.findModel('Meher Sethi');
  await phone.openAs('staff', `/staff/models/${id}/portfolio`);
  await expect(phone.getText('uploads pending')).toBeVisible();
  await phone.captureScreen('portfolio/staff');

  await phone.pressButton(/^Photo \d+ of \d+, Rejected$/);
  await phone.captureScreen('portfolio/staff-sheet');
  await phone.pressButton('Close');

  await page
    .getByRole('button', { name: /, Pending$/ })
    .first()
    .click();
  await phone.captureScreen('portfolio/staff-pending-sheet');
  await phone.failRequests('/media/*', 404, 'That photo is no longer in the portfolio.');
  await phone.pressButton('Reject');
  await expect(phone.getText('no longer in the portfolio')).toBeVisible();
  await phone.captureScreen('portfolio/change-refused');
});

test('full portfolio with a long name', async ({ page, phone, backend }) => {
  const { id } = await backend.findModel('Meher Sethi');
  const model = await backend.callApi('staff', 'GET', `/models/${id}`);
  const media = Array.from({ length: 60 }, (_, index) => ({
    ...model.media[index % model.media.length],
    id: `item-${index}`,
  }));
  await page.route(`${backend.apiUrl}/models/${id}`, async (route) =>
    route.fulfill({
      response: await route.fetch(),
      json: { ...model, displayName: LONG_NAME, media },
    }),
  );
  await phone.openAs('staff', `/staff/models/${id}/portfolio`);
  await expect(phone.getText('Portfolio full')).toBeVisible();
  await phone.captureScreen('portfolio/full');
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

test('media approvals with a video and a long name', async ({ page, phone, backend }) => {
  const { id } = await backend.findModel('Meher Sethi');
  const { media } = await backend.callApi('staff', 'PATCH', `/models/${id}`, {
    data: { displayName: LONG_NAME },
  });
  await phone.openAs('talent', '/talent/portfolio');
  await addToPortfolio(phone, await readVideoFile());
  await expect(page.getByRole('button', { name: /^Video .*, Pending$/ })).toBeVisible();
  const pendingPhoto = media.find(({ status }) => status === 'pending');
  await backend.callApi('staff', 'DELETE', `/media/${pendingPhoto.id}`);

  await phone.openAs('staff', '/staff/media-approvals');
  await expect(phone.getText(LONG_NAME)).toBeVisible();
  await phone.captureScreen('media-approvals/long-name');

  await phone.failRequests('/media/*-*', 404, 'That video is no longer in the portfolio.');
  await phone.pressButton(`Approve ${LONG_NAME}’s video`);
  await expect(phone.getText('no longer in the portfolio')).toBeVisible();
  await phone.captureScreen('media-approvals/video-refused', page.getByRole('alert'));
});

test('media approvals loading and error', async ({ page, phone }) => {
  await phone.stallRequests('/media/pending*');
  await phone.openAs('staff', '/staff/media-approvals');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.captureScreen('media-approvals/loading');

  await phone.failRequests('/media/pending*');
  await page.reload();
  await expect(phone.getText('We couldn’t load this')).toBeVisible();
  await phone.captureScreen('media-approvals/error');
});
