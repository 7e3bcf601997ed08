const STEP_COUNT = 8;
const STEP_DURATION_MS = 16;

/** Moves one finger along each `[from, to]` path at once, as real touch input. */
export async function performTouch(page, ...paths) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (progress) =>
    paths.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * progress,
      y: from.y + (to.y - from.y) * progress,
    }));

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await page.waitForTimeout(STEP_DURATION_MS);
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / STEP_COUNT),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function swipeLeft(page) {
  return performTouch(page, [
    { x: 300, y: 300 },
    { x: 20, y: 300 },
  ]);
}
