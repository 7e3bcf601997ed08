import { expect, test } from './support/fixtures';

test('the dashboard’s count opens the new enquiries', async ({ phone }) => {
  await phone.openAs('staff', '/staff');

  await phone.pressButton('New enquiries: 4');

  await expect(phone.getText('Sahyadri Outdoors')).toBeVisible();
  await expect(phone.getText('Arora Events')).toBeHidden();
});

test('closing an enquiry removes it from the list and the count', async ({ page, phone }) => {
  await phone.openAs('staff', '/staff');
  await phone.pressButton('New enquiries: 4');
  await phone.pressButton(/Sahyadri Outdoors/);

  await phone.pressButton('Status');
  await phone.pressButton(/^Closed/);

  await expect(phone.getText('Status changed')).toBeVisible();
  await phone.pressButton('Back');
  await expect(phone.getText('Sahyadri Outdoors')).toBeHidden();
  await phone.pressButton('Back');
  await expect(page.getByRole('button', { name: 'New enquiries: 3' })).toBeVisible();
});

test('a search by reference finds an enquiry in any status', async ({ phone, backend }) => {
  const { items } = await backend.callApi('staff', 'GET', '/enquiries?status=closed');
  await phone.openAs('staff', '/staff/enquiries?status=new');
  await expect(phone.getText('Studio Neel')).toBeVisible();

  await phone.getInput('Reference, name or company').fill(items[0].refCode.toLowerCase());

  await expect(phone.getText('Studio Neel')).toBeHidden();
  await expect(phone.getText('Arora Events')).toBeVisible();
});
