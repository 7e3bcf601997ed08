import { expect } from '@playwright/test';
import { findBooking } from './booking-form';

/** Confirms an option offline while a colleague cancels it, then reconnects on the agenda. */
export async function queueRejectedConfirmation(phone, backend) {
  const { id, callDate } = await findBooking(backend, 'Summer cottons');
  await phone.openAs('staff', `/staff/bookings?date=${callDate}`);
  await phone.pressButton(/Tara Pillai.*Kora Handloom/);
  await phone.setOffline(true);
  await phone.pressButton('Confirm booking');
  await phone.pressButton('Confirm');
  await expect(phone.getText('Saved on this phone')).toBeVisible();
  await phone.pressButton('Back');
  await backend.callApi('admin', 'PATCH', `/bookings/${id}`, { data: { status: 'cancelled' } });
  await phone.setOffline(false);
  await expect(phone.getText('1 change couldn’t be saved.')).toBeVisible();
}
