import { z } from 'zod';
import { bookingSchema } from '../bookings/schemas.js';

export const dashboardSchema = z
  .object({
    today: z.string().meta({ format: 'date', description: 'In the agency’s time zone.' }),
    newEnquiryCount: z.int(),
    todayBookingCount: z.int().meta({ description: 'Excludes cancelled bookings.' }),
    pendingCheckInCount: z.int(),
    pendingMediaCount: z.int(),
    onSetBookings: z.array(bookingSchema),
  })
  .meta({ id: 'Dashboard' });

export type Dashboard = z.infer<typeof dashboardSchema>;
