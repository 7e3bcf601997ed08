import { z } from 'zod';
import { zonedTimeSchema } from '../../time/time-zones.js';
import { bookingSchema } from '../bookings/schemas.js';

export const dashboardSchema = z
  .object({
    localTime: zonedTimeSchema.meta({ description: 'Now, in the agency’s time zone.' }),
    today: z.string().meta({ format: 'date' }),
    newEnquiryCount: z.int(),
    todayBookingCount: z.int().meta({ description: 'Excludes cancelled bookings.' }),
    pendingCheckInCount: z.int(),
    pendingMediaCount: z.int(),
    onSetBookings: z.array(bookingSchema),
  })
  .meta({ id: 'Dashboard' });

export type Dashboard = z.infer<typeof dashboardSchema>;
