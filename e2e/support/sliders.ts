import { expect } from '@playwright/test';

const DRAG_STEP_PX = 3;
const MAX_DRAG_PX = 360;

/** Drags a range slider's thumb inwards until it reads `valueText`. */
export async function dragThumbTo(page, name, valueText) {
  const thumb = page.getByRole('slider', { name });
  await thumb.hover();
  const { x, y, width, height } = await thumb.boundingBox();
  const direction = name.startsWith('Minimum') ? 1 : -1;
  await page.mouse.down();
  for (let distance = 0; distance < MAX_DRAG_PX; distance += DRAG_STEP_PX) {
    if ((await thumb.getAttribute('aria-valuetext')) === valueText) break;
    await page.mouse.move(x + width / 2 + direction * distance, y + height / 2);
  }
  await page.mouse.up();
  await expect(thumb).toHaveAttribute('aria-valuetext', valueText);
}
