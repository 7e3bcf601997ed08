import { choosePhoto, selectLastCharacters, waitForPhoto } from './support/articles';
import { expect, test } from './support/fixtures';

const LEAD_HEADLINE = 'The weight of silk, in twelve frames';
const FIRST_BLOCK = 'Paragraph, block 1';

test('a visitor reads an article that staff wrote in the editor', async ({
  phone,
  secondPhone,
}) => {
  const typedText = '5 < 6 & "छवि" 🎬 <b>by</b> @_meher_ in silk';
  await phone.openAs('staff', '/staff/articles');
  await phone.pressButton('New article');
  await choosePhoto(phone, 'Choose cover');
  await waitForPhoto(phone, 'cover');
  await phone.getInput('Headline').fill('Notes from Jaipur');
  await phone.getInput(FIRST_BLOCK).fill(typedText);
  await selectLastCharacters(phone, FIRST_BLOCK, 'silk'.length);
  await phone.pressButton('Bold');
  await phone.pressButton('Add paragraph');
  await phone.getInput('Paragraph, block 2').fill('See the lookbook');
  await selectLastCharacters(phone, 'Paragraph, block 2', 'lookbook'.length);
  await phone.pressButton('Link');
  await phone.getInput('Web address or email').fill('example.com/lookbook');
  await phone.pressButton('Add link');
  await phone.pressButton('Add photo');
  await choosePhoto(phone, 'Choose photo');
  await waitForPhoto(phone, 'photo');
  await phone.getInput('Caption').fill('The courtyard at dawn');
  await phone.pressButton('Publish');
  await expect(phone.getText('Article published')).toBeVisible();

  await secondPhone.page.goto('/insider');
  await secondPhone.pressButton(/Notes from Jaipur/);

  await expect(secondPhone.getText(typedText)).toBeVisible();
  await expect(secondPhone.getText('silk', { exact: true })).toHaveCSS('font-family', /SemiBold/);
  await expect(secondPhone.page.getByRole('link', { name: 'lookbook' })).toBeVisible();
  await expect(secondPhone.getText('The courtyard at dawn')).toBeVisible();
});

test('an unsaved article survives a restart', async ({ page, phone }) => {
  await phone.openAs('staff', '/staff/articles/new');
  await phone.getInput('Headline').fill('Half a thought');
  await phone.getInput(FIRST_BLOCK).fill('It began on the train');

  await page.goto('/staff/articles');
  await phone.pressButton(/Half a thought/);

  await expect(phone.getInput(FIRST_BLOCK)).toHaveValue('It began on the train');
});

test('a draft saved offline reaches the server later', async ({ phone, backend }) => {
  await phone.openAs('staff', '/staff/articles/new');
  await phone.getInput('Headline').fill('Written on the train');
  await phone.setOffline(true);
  await phone.pressButton('Save draft');
  await expect(phone.getText('Waiting to send', { exact: true })).toBeVisible();

  await phone.setOffline(false);

  await expect(phone.getText('Waiting to send', { exact: true })).toBeHidden();
  const { items } = await backend.callApi('staff', 'GET', '/articles?published=false');
  expect(items[0].title).toBe('Written on the train');
});

test('an unpublished article leaves the visitor’s list', async ({ phone, secondPhone }) => {
  await phone.openAs('staff', '/staff/articles');
  await phone.selectOption('Published');
  await phone.pressButton(new RegExp(LEAD_HEADLINE));
  await phone.pressButton('Article options');
  await phone.pressButton('Unpublish');
  await phone.pressButton('Unpublish');
  await expect(phone.getText('Moved to drafts')).toBeVisible();

  await secondPhone.page.goto('/insider');

  await expect(secondPhone.getText('Five new faces join us this season')).toBeVisible();
  await expect(secondPhone.getText(LEAD_HEADLINE)).toBeHidden();
});

test('a deleted draft leaves the list', async ({ phone }) => {
  await phone.openAs('staff', '/staff/articles');
  await phone.pressButton(/Shooting through the monsoon/);

  await phone.pressButton('Article options');
  await phone.pressButton('Delete article');
  await phone.pressButton('Delete');

  await expect(phone.getText('No drafts')).toBeVisible();
});

test('an article that was read opens after an offline restart', async ({ page, phone }) => {
  await page.goto('/insider');
  await phone.pressButton(new RegExp(LEAD_HEADLINE));
  await phone.waitForSavedData('Banarasi');

  await phone.setOffline(true);
  await page.reload();

  await expect(phone.getText('A Banarasi brocade')).toBeVisible();
});

test('talent read Insider from their own tab', async ({ phone }) => {
  await phone.openAs('talent', '/talent/insider');

  await phone.pressButton(new RegExp(LEAD_HEADLINE));

  await expect(phone.getText('A Banarasi brocade')).toBeVisible();
});
