const STEP_COUNT = 16;
const STEP_DURATION_SEC = 0.012;

/**
 * Moves one finger along each `[from, to]` path at once, as real touch input. It accelerates from
 * rest and carries its own timestamps, so the measured velocity is the same on a slow machine.
 */
export async function performTouch(page, ...paths) {
  const session = await page.context().newCDPSession(page);
  const startTimeSec = Date.now() / 1000;

  async function dispatchStep(type, step) {
    const progress = (step / STEP_COUNT) ** 2;
    const touchPoints = paths.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * progress,
      y: from.y + (to.y - from.y) * progress,
    }));
    const timestamp = startTimeSec + step * STEP_DURATION_SEC;
    await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  }

  await dispatchStep('touchStart', 0);
  for (let step = 1; step <= STEP_COUNT; step += 1) await dispatchStep('touchMove', step);
  await dispatchStep('touchEnd', STEP_COUNT);
}

export function swipeLeft(page) {
  return performTouch(page, [
    { x: 300, y: 300 },
    { x: 20, y: 300 },
  ]);
}
