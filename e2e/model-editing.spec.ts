import { expect, test } from './support/fixtures';
import { addToPortfolio, createPhotoFile } from './support/uploads';

async function getProfile(backend) {
  const { id } = await backend.findModel('Meher Sethi');
  return backend.callApi('staff', 'GET', `/models/${id}`);
}

test.describe('without models', () => {
  test.use({ seed: 'empty' });

  test('acceptance check 2: a visitor sees the New Faces model that staff published with a photo', async ({
    page,
    phone,
    secondPhone,
  }) => {
    await phone.openAs('staff', '/staff');
    await phone.selectTab('Roster');
    await phone.pressButton('Add a model');
    await phone.getInput('Name').fill('Zoya Mirza');
    await phone.selectOption('New Faces');
    await phone.getInput('Height').fill('174');
    await phone.getInput('City').fill('Lucknow');
    await page.getByRole('switch', { name: 'Published' }).click();
    await phone.pressButton('Add to roster');
    await phone.pressButton(/^Portfolio/);
    await addToPortfolio(phone, await createPhotoFile(page));
    await phone.pressButton('Approve');
    await expect(page.getByRole('button', { name: 'Photo 1 of 1, Cover' })).toBeVisible();

    await secondPhone.page.goto('/');
    await secondPhone.selectOption('New Faces');
    const card = secondPhone.page.getByRole('link', { name: 'Zoya Mirza, 174 cm · Lucknow' });
    await expect(card.locator('img[src*="/files/media/"]')).toBeVisible();
    await card.click();

    await expect(secondPhone.page.getByLabel('Height: 174 cm')).toBeVisible();
    await expect(
      secondPhone.page.locator('img[src*="/files/media/"]').filter({ visible: true }).first(),
    ).toBeVisible();
  });
});

test('an edit keeps what another booker changed meanwhile', async ({ backend, phone }) => {
  const { id } = await getProfile(backend);
  await phone.openAs('staff', `/staff/models/${id}/edit`);
  await phone.getInput('City').fill('Pune');
  await backend.callApi('admin', 'PATCH', `/models/${id}`, { data: { hair: 'Auburn' } });

  await phone.pressButton('Save changes');

  await expect.poll(() => getProfile(backend)).toMatchObject({ city: 'Pune', hair: 'Auburn' });
});

test('the roster marks a model that was just unpublished', async ({ page, phone }) => {
  await phone.openAs('staff', '/staff/roster');
  await phone.pressButton(/^Aarav Thapa/);

  await page.getByRole('switch', { name: 'Published' }).click();
  await phone.pressButton('Back');

  await expect(page.getByRole('button', { name: /^Aarav Thapa.*Unpublished$/ })).toBeVisible();
});

test('talent paste an Instagram link and see the handle', async ({ phone }) => {
  await phone.openAs('talent', '/talent/profile');
  await phone.pressButton(/^Edit profile/);

  await phone.getInput('Instagram').fill('https://www.instagram.com/Meher.On.Set/?igsh=MWx4');
  await phone.pressButton('Save changes');

  await expect(phone.getText('meher.on.set', { exact: true })).toBeVisible();
});

test('a profile edit made offline is sent on reconnecting', async ({ backend, phone }) => {
  await phone.openAs('talent', '/talent/profile');
  await phone.pressButton(/^Edit profile/);
  await phone.setOffline(true);
  await phone.getInput('Shoe').fill('38.5');
  await phone.pressButton('Save changes');
  await expect(phone.getText('1 change waiting to send.')).toBeVisible();

  await phone.setOffline(false);

  await expect.poll(() => getProfile(backend)).toMatchObject({ shoeEu: 38.5 });
});

test('New booking opens the form with the model chosen', async ({ backend, page, phone }) => {
  await phone.openAs('staff', `/staff/models/${(await getProfile(backend)).id}`);

  await phone.pressButton('New booking');

  await expect(page.getByRole('button', { name: 'Model: Meher Sethi' })).toBeVisible();
});

test('talent preview their unpublished profile', async ({ backend, page, phone }) => {
  const { id } = await getProfile(backend);
  await backend.callApi('staff', 'PATCH', `/models/${id}`, { data: { published: false } });
  await phone.openAs('talent', '/talent/profile');

  await phone.pressButton('Preview public profile');

  await expect(page).toHaveURL(`/models/${id}`);
  await expect(page.getByLabel('Height: 177 cm').filter({ visible: true })).toBeVisible();
});
