import type { z } from 'zod';
import { idSchema } from '../../http/field-schemas.js';
import { initialStatusSchema, shootDetailsSchema, shootPlanSchema } from '../bookings/schemas.js';
import { clientInputSchema } from '../clients/schemas.js';

const MAX_BOOKING_COUNT = 200;

export const conversionSchema = shootDetailsSchema
  .extend({
    ...shootPlanSchema.shape,
    status: initialStatusSchema.optional(),
    clientId: idSchema.optional().meta({ description: 'An existing client; or send `client`.' }),
    client: clientInputSchema.optional(),
  })
  .refine(
    ({ days }) => new Set(days.map((day) => day.callTime.slice(0, 10))).size === days.length,
    {
      path: ['days'],
      error: 'Choose each day once',
    },
  )
  .refine(({ modelIds, days }) => modelIds.length * days.length <= MAX_BOOKING_COUNT, {
    path: ['days'],
    error: `That makes more than ${MAX_BOOKING_COUNT} bookings. Choose fewer models or days`,
  })
  .meta({ id: 'Conversion' });

export type Conversion = z.infer<typeof conversionSchema>;
