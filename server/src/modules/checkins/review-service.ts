import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import type { Caller } from '../../http/caller.js';
import { createNotFoundError } from '../../http/errors.js';
import { getCheckIn } from './read-service.js';
import type { CheckIn, CheckInReview } from './schemas.js';
import { checkIns } from './table.js';

export async function reviewCheckIn(
  caller: Caller,
  dependencies: Dependencies,
  id: string,
  review: CheckInReview,
): Promise<CheckIn> {
  const [reviewed] = await dependencies.database
    .update(checkIns)
    .set(review)
    .where(eq(checkIns.id, id))
    .returning({ bookingId: checkIns.bookingId, modelId: checkIns.modelId });
  if (!reviewed) throw createNotFoundError('check-in');
  dependencies.eventPublisher.publish({ name: 'booking:changed', ...reviewed });
  return getCheckIn(caller, dependencies, id);
}
