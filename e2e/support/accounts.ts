import { expect } from '@playwright/test';

export async function submitSignIn(phone, { email, password }) {
  await phone.getInput('Email').fill(email);
  await phone.getInput('Password').fill(password);
  await phone.pressButton('Sign in');
}

export function inviteStaff(backend, email) {
  return backend.callApi('admin', 'POST', '/auth/invite', { data: { email, role: 'staff' } });
}

export async function waitForMailedLink(backend, recipient) {
  const findMail = async () => (await backend.getMails()).findLast(({ to }) => to === recipient);
  await expect.poll(findMail).toBeDefined();
  return (await findMail()).text.match(/http\S+/)[0];
}

/** Opens the server's page and follows "Open in Chhavi", as a phone does for the app's scheme. */
export async function openMailedLinkInApp({ page }, url) {
  await page.goto(url);
  const appUrl = await page.getByRole('link', { name: 'Open in Chhavi' }).getAttribute('href');
  await page.goto(appUrl.replace('chhavi://', '/'));
}
