import { LONG_HEADLINE, setLongHeadline } from '../support/articles';
import { expect, test } from '../support/fixtures';

test('insider', async ({ page, phone }) => {
  await page.goto('/insider');
  await expect(phone.getText('The weight of silk')).toBeVisible();
  await phone.captureScreen('insider/list');
  await phone.scrollBy(3000);
  await phone.captureWhenVisible('Eleven of ours', 'insider/list-end');

  await phone.pressButton(/The weight of silk/);
  await expect(phone.getText('A Banarasi brocade')).toBeVisible();
  await phone.captureScreen('insider/article-cover');
  await phone.scrollBy(600);
  await phone.captureScreen('insider/article-body');
  await phone.scrollBy(600);
  await phone.captureScreen('insider/article-photo');
  await phone.scrollBy(3000);
  await phone.captureScreen('insider/article-end');

  await phone.pressButton('Back');
  await phone.selectOption('Features');
  await phone.captureScreen('insider/category');
  await phone.pressButton(/What to bring/);
  await expect(phone.getText('Pack the night before')).toBeVisible();
  await phone.scrollBy(620);
  await phone.captureScreen('insider/article-lists');

  await phone.waitForSavedData('Pack the night before');
  await phone.setOffline(true);
  await page.clock.setSystemTime(Date.now() + 60_000);
  await page.reload();
  await expect(phone.getText('Showing what was saved')).toBeVisible();
  await phone.captureScreen('insider/article-offline');

  await page.goto('/insider');
  await expect(phone.getText('Showing what was saved')).toBeVisible();
  await phone.captureScreen('insider/list-offline');
});

test('insider with a long headline', async ({ backend, page, phone }) => {
  await setLongHeadline(backend);
  await page.goto('/insider');
  await expect(phone.getText(LONG_HEADLINE)).toBeVisible();
  await phone.captureScreen('insider/list-long-headline');

  await phone.pressButton(new RegExp(LONG_HEADLINE));
  await expect(phone.getText('A Banarasi brocade')).toBeVisible();
  await phone.captureScreen('insider/article-long-headline');
});

test.describe('without articles', () => {
  test.use({ seed: 'empty' });

  test('insider empty, loading, error and not found', async ({ page, phone }) => {
    const articlePath = '/articles/00000000-0000-4000-8000-000000000000';
    await page.goto(articlePath);
    await expect(phone.getText('This story isn’t available')).toBeVisible();
    await phone.captureScreen('insider/article-not-found');

    await page.goto('/insider');
    await expect(phone.getText('No stories yet')).toBeVisible();
    await phone.captureScreen('insider/empty');

    await phone.selectOption('Editorials');
    await expect(phone.getText('Nothing in this section yet')).toBeVisible();
    await phone.captureScreen('insider/category-empty');

    await phone.stallRequests('/articles?category=news');
    await phone.selectOption('News');
    await phone.captureScreen('insider/loading');

    await phone.failRequests('/articles?category=feature');
    await phone.selectOption('Features');
    await expect(phone.getText('We couldn’t load this')).toBeVisible();
    await phone.captureScreen('insider/error');

    await phone.stallRequests(articlePath);
    await page.goto(articlePath);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await phone.captureScreen('insider/article-loading');

    await phone.failRequests(articlePath);
    await page.reload();
    await expect(phone.getText('We couldn’t load this')).toBeVisible();
    await phone.captureScreen('insider/article-error');
  });
});
