import { eq } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { getOnlyRow } from '../../src/db/database.js';
import type { Dependencies } from '../../src/dependencies.js';
import { bookings } from '../../src/modules/bookings/table.js';
import { clients } from '../../src/modules/clients/table.js';
import { enquiries } from '../../src/modules/enquiries/table.js';
import { getSeededModelId } from './models.js';
import { SEED_SHOOTS, type SeedShoot } from './shoots.js';

function getCallTime(now: DateTime, { dayOffset, localCallTime }: SeedShoot): DateTime {
  if (localCallTime === 'now') return now.startOf('hour').set({ minute: now.minute < 30 ? 0 : 30 });
  const date = now.plus({ days: dayOffset }).toFormat('yyyy-MM-dd');
  return DateTime.fromISO(`${date}T${localCallTime}`, { zone: now.zone });
}

export async function seedBookings({ database, clock, config }: Dependencies): Promise<void> {
  const enquiry = getOnlyRow(
    await database.select().from(enquiries).where(eq(enquiries.status, 'converted')),
  );

  for (const shoot of SEED_SHOOTS) {
    const timeZone = shoot.timeZone ?? config.agencyTimeZone;
    const callTime = getCallTime(DateTime.fromJSDate(clock.now(), { zone: timeZone }), shoot);
    const client = getOnlyRow(
      await database.select().from(clients).where(eq(clients.company, shoot.clientCompany)),
    );
    for (const modelName of shoot.modelNames) {
      await database.insert(bookings).values({
        ...shoot,
        ...shoot.location,
        modelId: await getSeededModelId(database, modelName),
        clientId: client.id,
        enquiryId: shoot.isFromEnquiry ? enquiry.id : null,
        timeZone,
        callDate: callTime.toFormat('yyyy-MM-dd'),
        callTime: callTime.toJSDate(),
        wrapTime: callTime.plus({ hours: shoot.durationHours }).toJSDate(),
      });
    }
  }
}
