import { expect, test } from './support/fixtures';
import { dragThumbTo } from './support/sliders';

function getCards(page) {
  return page.getByRole('link', { name: /, \d.* · / });
}

test('a brief of 175 cm and up in Mumbai shows as many models as the button counted', async ({
  page,
  phone,
  backend,
}) => {
  const { items: women } = await backend.callApi(null, 'GET', '/models?division=women');
  const expectedNames = women
    .filter((model) => model.heightCm >= 175 && model.city === 'Mumbai')
    .map((model) => new RegExp(model.displayName));
  await page.goto('/');
  await phone.pressButton('Filters');

  await dragThumbTo(page, 'Minimum height', '175 cm');
  await page.getByRole('checkbox', { name: 'City: Mumbai' }).click();
  await phone.pressButton(new RegExp(`^Show ${expectedNames.length} model`));

  await expect(getCards(page)).toHaveText(expectedNames);
});

test('a range from 5′9″ includes a model of 174 cm, who is shown as 5′9″', async ({
  page,
  phone,
  backend,
}) => {
  const { id } = await backend.findModel('Ira Menon');
  await backend.callApi('staff', 'PATCH', `/models/${id}`, { data: { heightCm: 174 } });
  await page.goto('/');
  await phone.pressButton('Filters');
  await phone.selectOption('ft / in');

  await dragThumbTo(page, 'Minimum height', '5′9″');
  await phone.pressButton(/^Show \d+ model/);

  await expect(
    page.getByRole('button', { name: 'Remove filter: Height 5′9″ and up' }),
  ).toBeVisible();
  await expect(page.getByRole('link', { name: 'Ira Menon, 5′9″' })).toBeVisible();
});

test('a search for a model outside the filtered city finds no one', async ({ page, phone }) => {
  await page.goto('/');
  await phone.pressButton('Filters');
  await page.getByRole('checkbox', { name: 'City: Mumbai' }).click();
  await phone.pressButton(/^Show \d+ model/);

  await phone.getInput('Search by name').fill('Tara Pillai');

  await expect(phone.getText('No one fits these filters')).toBeVisible();
});

test('the filters omit a hair colour that only an unpublished model has', async ({
  page,
  phone,
  backend,
}) => {
  const { id } = await backend.findModel('Tara Pillai');
  const data = { hair: 'Copper', published: false };
  await backend.callApi('staff', 'PATCH', `/models/${id}`, { data });

  await page.goto('/');
  await phone.pressButton('Filters');

  await expect(page.getByRole('checkbox', { name: 'Hair: Black' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Hair: Copper' })).toHaveCount(0);
});
