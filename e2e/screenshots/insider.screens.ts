import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';

async function scrollBy({ page }: Phone, distance: number): Promise<void> {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

test('insider', async ({ page, phone }) => {
  await page.goto('/insider');
  await expect(phone.getText('The weight of silk')).toBeVisible();
  await phone.captureScreen('insider/list');

  await phone.pressButton(/The weight of silk/);
  await expect(phone.getText('A Banarasi brocade')).toBeVisible();
  await phone.captureScreen('insider/article-cover');
  await scrollBy(phone, 600);
  await phone.captureScreen('insider/article-body');
  await scrollBy(phone, 3000);
  await phone.captureScreen('insider/article-end');

  await phone.pressButton('Back');
  await phone.selectOption('Features');
  await phone.captureScreen('insider/category');
  await phone.pressButton(/What to bring/);
  await expect(phone.getText('Pack the night before')).toBeVisible();
  await scrollBy(phone, 620);
  await phone.captureScreen('insider/article-lists');

  await phone.waitForSavedData('Pack the night before');
  await phone.setOffline(true);
  await page.clock.setSystemTime(Date.now() + 60_000);
  await page.reload();
  await expect(phone.getText('Showing what was saved')).toBeVisible();
  await phone.captureScreen('insider/article-offline');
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
  });
});
