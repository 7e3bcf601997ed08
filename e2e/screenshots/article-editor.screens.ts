import {
  choosePhoto,
  selectLastCharacters,
  setLongHeadline,
  waitForPhoto,
} from '../support/articles';
import { expect, test } from '../support/fixtures';

test('editing a published article', async ({ page, phone }) => {
  await phone.openAs('staff', '/staff/articles');
  await phone.selectOption('Published');
  await expect(phone.getText('The weight of silk')).toBeVisible();
  await phone.captureScreen('article-editor/published');

  await phone.pressButton(/The weight of silk/);
  await expect(phone.getInput('Headline')).toBeVisible();
  await phone.captureScreen('article-editor/edit');

  await selectLastCharacters(phone, 'Heading, block 4', 'window'.length);
  await phone.pressButton('Italic');
  await phone.captureScreen('article-editor/toolbar');

  await phone.pressButton('Link');
  await phone.getInput('Web address or email').fill('our website');
  await phone.pressButton('Add link');
  await phone.captureScreen('article-editor/link-invalid');
  await phone.pressButton('Close');

  await phone.pressButton('Options for block 4');
  await phone.captureScreen('article-editor/block-menu');
  await phone.pressButton('Close');
  await phone.captureScreen(
    'article-editor/add-block',
    page.getByRole('button', { name: 'Add photo' }),
  );

  await phone.pressButton('Article options');
  await phone.captureScreen('article-editor/article-menu');
  await phone.pressButton('Delete article');
  await phone.captureScreen('article-editor/delete');
  await phone.pressButton('Cancel');

  await phone.pressButton('Back');
  await phone.selectOption('Drafts');
  await expect(phone.getText('Shooting through the monsoon')).toBeVisible();
  await phone.captureScreen('article-editor/drafts');
});

test('article blocks', async ({ phone }) => {
  await phone.openAs('staff', '/staff/articles');
  await phone.selectOption('Published');
  await phone.pressButton(/What to bring/);
  await expect(phone.getInput('Headline')).toBeVisible();
  await phone.scrollBy(720);
  await phone.captureScreen('article-editor/list-blocks');
  await phone.captureWhenVisible('Caption', 'article-editor/photo-block');
});

test('editing an article that a colleague changed', async ({ backend, page, phone }) => {
  await phone.openAs('staff', '/staff/articles');
  await phone.selectOption('Published');
  await phone.pressButton(/The weight of silk/);
  await phone.selectOption('Feature');
  await setLongHeadline(backend);
  await page.reload();
  await expect(phone.getText('A colleague has edited')).toBeVisible();
  await phone.captureScreen('article-editor/newer-version');

  await phone.failRequests('/articles/*', 422, 'This photo is no longer available. Add it again.');
  await phone.pressButton('Save changes');
  await expect(phone.getText('no longer available')).toBeVisible();
  await phone.captureScreen('article-editor/refused');
});

test('editing a long headline', async ({ backend, phone }) => {
  await setLongHeadline(backend);
  await phone.openAs('staff', '/staff/articles');
  await phone.selectOption('Published');
  await expect(phone.getText('From Thiruvananthapuram')).toBeVisible();
  await phone.captureScreen('article-editor/published-long-headline');

  await phone.pressButton(/From Thiruvananthapuram/);
  await phone.captureScreen('article-editor/edit-long-headline', phone.getInput('Headline'));
});

test('article editor loading, error and not found', async ({ page, phone }) => {
  await phone.openAs('staff', '/staff/articles/00000000-0000-4000-8000-000000000000');
  await expect(phone.getText('No longer here')).toBeVisible();
  await phone.captureScreen('article-editor/not-found');

  await phone.stallRequests('/articles?published=false');
  await page.goto('/staff/articles');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.captureScreen('article-editor/loading');

  await phone.failRequests('/articles?published=true');
  await phone.selectOption('Published');
  await expect(phone.getText('We couldn’t load this')).toBeVisible();
  await phone.captureScreen('article-editor/error');
});

test.describe('without articles', () => {
  test.use({ seed: 'empty' });

  test('writing the first article', async ({ phone }) => {
    await phone.openAs('staff', '/staff/articles');
    await expect(phone.getText('No drafts')).toBeVisible();
    await phone.captureScreen('article-editor/empty');

    await phone.pressButton('New article');
    await phone.captureScreen('article-editor/new');
    await phone.pressButton('Publish');
    await phone.captureScreen('article-editor/incomplete');

    await phone.getInput('Headline').fill('Notes from a winter morning in Jaipur');
    await phone
      .getInput('Paragraph, block 1')
      .fill('We began **before sunrise**, with *chai* & छवि.');
    await phone.pressButton('Done');
    await phone.pressButton('Preview');
    await phone.captureScreen('article-editor/preview-without-cover');
    await phone.pressButton('Back');

    await phone.setOffline(true);
    await choosePhoto(phone, 'Choose cover');
    await expect(phone.getText('This needs a connection')).toBeVisible();
    await phone.captureScreen('article-editor/upload-failed');

    await phone.setOffline(false);
    await phone.pressButton('Retry');
    await waitForPhoto(phone, 'cover');
    await phone.pressButton('Preview');
    await phone.captureScreen('article-editor/preview');
    await phone.pressButton('Back');

    await phone.setOffline(true);
    await phone.pressButton('Publish');
    await expect(phone.getText('Waiting to send', { exact: true })).toBeVisible();
    await phone.captureScreen('article-editor/waiting-to-send');
    await phone.pressButton('Back');
    await phone.captureScreen('article-editor/drafts-waiting');
    await phone.pressButton(/Notes from a winter/);

    await phone.setOffline(false);
    await phone.stallRequests('/articles/*/images');
    await choosePhoto(phone, 'Replace cover');
    await expect(phone.getText('Uploading')).toBeVisible();
    await phone.captureScreen('article-editor/uploading');
  });
});
