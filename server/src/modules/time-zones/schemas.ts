import { z } from 'zod';

export const timeZoneListSchema = z.object({
  defaultTimeZone: z.string(),
  items: z.array(
    z
      .object({ id: z.string(), city: z.string(), name: z.string(), offset: z.string() })
      .meta({ id: 'TimeZone' }),
  ),
});

export type TimeZoneList = z.infer<typeof timeZoneListSchema>;
