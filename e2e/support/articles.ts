import { expect } from '@playwright/test';
import type { Phone } from './phone';
import { createPhotoFile } from './uploads';

/** Close to the longest headline that the server accepts. */
export const LONG_HEADLINE =
  'From Thiruvananthapuram to Milan: how three of our new faces prepared for their first international season, and what they packed for it';

/** Gives the newest published article `LONG_HEADLINE`, and returns the article. */
export async function setLongHeadline(backend) {
  const { items } = await backend.callApi(null, 'GET', '/articles');
  const data = { title: LONG_HEADLINE };
  return backend.callApi('staff', 'PATCH', `/articles/${items[0].id}`, { data });
}

/** Presses a photo field and answers the picker. */
export async function choosePhoto(phone: Phone, buttonName: string): Promise<void> {
  const file = await createPhotoFile(phone.page);
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton(buttonName);
  await (await chooser).setFiles(file);
}

export async function waitForPhoto(phone: Phone, label: 'cover' | 'photo'): Promise<void> {
  await expect(phone.page.getByRole('button', { name: `Replace ${label}` })).toBeEnabled();
}

/** Selects the last `length` characters of an input with the keyboard. */
export async function selectLastCharacters(
  phone: Phone,
  label: string,
  length: number,
): Promise<void> {
  const input = phone.getInput(label);
  await input.press('Control+End');
  for (let index = 0; index < length; index += 1) await input.press('Shift+ArrowLeft');
}
