import { expect, test } from './support/fixtures';
import { findTalentBooking } from './support/shoots';

test('a booking that was never opened opens offline after a restart on a later day', async ({
  page,
  phone,
  backend,
}) => {
  const booking = await findTalentBooking(backend, 'Temple jewellery stills');
  await phone.openAs('talent', '/talent');
  await phone.waitForSavedData(booking.id);
  await phone.setOffline(true);
  await page.clock.setSystemTime(Date.parse(booking.callTime));

  await page.reload();
  await phone.pressButton(/Ambar Jewels/);

  await expect(phone.getText(booking.address)).toBeVisible();
});

test.describe('on a phone in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a shoot in India keeps its own time, with the zone named', async ({
    page,
    phone,
    backend,
  }) => {
    const booking = await findTalentBooking(backend, 'Temple jewellery stills');
    await page.clock.setSystemTime(Date.parse(booking.callTime) - 60_000 * 90);

    await phone.openAs('talent', '/talent');

    await expect(phone.getText(/^Next call · .+, 10:00 am IST$/)).toBeVisible();
  });
});
