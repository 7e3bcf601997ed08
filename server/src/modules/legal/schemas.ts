import { z } from 'zod';

export const privacyNoticeSchema = z
  .object({
    introduction: z.string(),
    sections: z.array(
      z.object({
        title: z.string(),
        entries: z.array(z.object({ label: z.string(), text: z.string() })),
      }),
    ),
    contact: z.object({ text: z.string(), email: z.string(), phone: z.string().nullable() }),
  })
  .meta({ id: 'PrivacyNotice' });

export type PrivacyNotice = z.infer<typeof privacyNoticeSchema>;
