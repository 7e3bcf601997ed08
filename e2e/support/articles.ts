import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import type { Phone } from './phone';

const PHOTO_PATH = 'server/dev/artwork/editorial/1.svg';

/** Presses a photo field and answers the picker with a PNG rendering of an illustration. */
export async function choosePhoto(phone: Phone, buttonName: string): Promise<void> {
  const artworkPage = await phone.page.context().newPage();
  await artworkPage.setViewportSize({ width: 600, height: 400 });
  await artworkPage.setContent(
    `<style>body { margin: 0 } svg { width: 100vw; height: 100vh }</style>${readFileSync(PHOTO_PATH, 'utf8')}`,
  );
  const buffer = await artworkPage.screenshot();
  await artworkPage.close();

  const chooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton(buttonName);
  await (await chooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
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
