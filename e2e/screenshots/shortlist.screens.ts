import { expect, test } from '../support/fixtures';

test('shortlist', async ({ page, phone, backend }) => {
  await page.goto('/shortlist');
  await expect(phone.getText('No one shortlisted yet')).toBeVisible();
  await phone.captureScreen('shortlist/empty');

  await phone.selectTab('Roster');
  for (const name of ['Meher Sethi', 'Ira Menon', 'Anaya Kapoor']) {
    await phone.pressButton(`Add ${name} to shortlist`);
  }
  await phone.selectTab('Shortlist');
  await phone.captureScreen('shortlist/loaded');

  const { id } = await backend.findModel('Ira Menon');
  await backend.callApi('staff', 'PATCH', `/models/${id}`, { data: { published: false } });
  await page.reload();
  await expect(phone.getText('Unavailable')).toBeVisible();
  await phone.pressButton('Remove Anaya Kapoor');
  await phone.captureScreen('shortlist/unavailable-and-undo');

  await phone.setOffline(true);
  await page.reload();
  await expect(phone.getText('Showing what was saved')).toBeVisible();
  await phone.captureScreen('shortlist/offline');
});
