import { expect, test } from './support/fixtures';

// The only seeded audition that the talent account has not answered.
const SEEDED_TITLE = 'Bridal couture week casting';

function getModelRow(phone, pattern) {
  return phone.page.getByRole('button', { name: pattern });
}

async function getSeededAudition(backend, role) {
  const { items } = await backend.callApi(role, 'GET', '/auditions');
  return items.find(({ title }) => title === SEEDED_TITLE);
}

async function createAudition(phone, title, modelNames) {
  await phone.pressButton('New audition');
  await phone.getInput('Title').fill(title);
  await phone.pressButton(/^Date/);
  for (const name of ['Next', '12']) await phone.pressButton(name);
  await phone.pressButton(/^Time: /);
  await phone.pressButton('Use 9:00 am');
  await phone.getInput('Place').fill('Mehboob Studio, Bandra');
  await phone.pressButton('Add models');
  for (const name of modelNames) {
    await phone.getInput('Search by name').fill(name);
    await phone.pressButton(new RegExp(`^${name}`));
  }
  await phone.pressButton(/^Add \d models?$/);
  await phone.pressButton('Create audition');
  await expect(phone.getText('Audition created')).toBeVisible();
}

test('staff assign models and see the talent’s answer', async ({ page, phone, secondPhone }) => {
  await phone.openAs('staff', '/staff/auditions');
  await createAudition(phone, 'Sari editorial', ['Meher Sethi', 'Ira Menon']);

  await secondPhone.openAs('talent', '/talent');
  await secondPhone.selectTab('Auditions, 2');
  await secondPhone.getText('Sari editorial').click();
  await secondPhone.pressButton('I’ll attend');
  await expect(secondPhone.getText('Answer saved')).toBeVisible();

  await page.reload();
  await expect(getModelRow(phone, /^Meher Sethi.*Attending$/)).toBeVisible();
  await expect(getModelRow(phone, /^Ira Menon.*No answer$/)).toBeVisible();
});

test('an answer given offline after a restart is sent on reconnecting', async ({
  backend,
  page,
  phone,
}) => {
  await phone.openAs('talent', '/talent');
  await phone.waitForSavedData(SEEDED_TITLE);
  await phone.setOffline(true);
  await page.reload();
  await phone.selectTab('Auditions, 1');
  await phone.getText(SEEDED_TITLE).click();
  await phone.pressButton('Decline');
  await expect(phone.getText('Saved on this phone')).toBeVisible();

  await phone.setOffline(false);

  await expect
    .poll(() => getSeededAudition(backend, 'talent'))
    .toMatchObject({ assignments: [{ response: 'declined' }] });
});

test('moving an audition clears its answers', async ({ phone }) => {
  await phone.openAs('staff', '/staff/auditions');
  await phone.getText(SEEDED_TITLE).click();
  await phone.pressButton('Edit audition');

  await phone.pressButton(/^Time: /);
  await phone.selectOption(':30');
  await phone.pressButton('Use 11:30 am');
  await phone.pressButton('Save changes');

  await expect(getModelRow(phone, /^Tara Pillai.*No answer$/)).toBeVisible();
});

test('staff remove a model', async ({ backend, phone }) => {
  const { id } = await getSeededAudition(backend, 'staff');
  await phone.openAs('staff', `/staff/auditions/${id}`);

  await phone.pressButton(/^Meher Sethi/);
  await phone.pressButton('Remove from audition');
  await phone.pressButton('Remove');

  await expect(phone.getText('Models · 4')).toBeVisible();
  expect(await getSeededAudition(backend, 'talent')).toBeUndefined();
});

test('a deleted audition leaves the list', async ({ phone }) => {
  await phone.openAs('staff', '/staff/auditions');
  await phone.getText(SEEDED_TITLE).click();

  await phone.pressButton('Delete audition');
  await phone.pressButton('Delete');

  await expect(phone.getText('New audition')).toBeVisible();
  await expect(phone.getText(SEEDED_TITLE)).toHaveCount(0);
});
