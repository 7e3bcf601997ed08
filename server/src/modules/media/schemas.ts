import { z } from 'zod';
import { idempotencyKeySchema, idSchema, instantSchema } from '../../http/field-schemas.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { filePartSchema, MAX_PHOTO_BYTES, MEGABYTE } from '../../http/uploads.js';
import { imageSchema } from '../../storage/file-urls.js';
import { MAX_VIDEO_DURATION_SEC } from '../../storage/video-processing.js';

export const MEDIA_KINDS = ['photo', 'video'] as const;
export const MEDIA_STATUSES = ['pending', 'approved', 'rejected'] as const;

export const MAX_MEDIA_COUNT = 60;
export const MAX_VIDEO_BYTES = 100 * MEGABYTE;

export const mediaSchema = imageSchema
  .extend({
    id: z.string(),
    modelId: z.string(),
    kind: z.enum(MEDIA_KINDS),
    durationSec: z.number().nullable(),
    order: z.int(),
    status: z.enum(MEDIA_STATUSES),
    createdAt: instantSchema,
  })
  .meta({ id: 'Media', description: 'For a video, `url` is the video and `variants` its poster.' });

export const mediaListQuerySchema = pageQuerySchema.extend({
  modelId: idSchema.optional(),
  status: z.enum(MEDIA_STATUSES).optional(),
});

export const mediaPageSchema = createPageSchema(mediaSchema);

export const uploadHeadersSchema = z.object({ 'idempotency-key': idempotencyKeySchema.optional() });

export const uploadFieldsSchema = z.object({ modelId: idSchema, kind: z.enum(MEDIA_KINDS) });

export const uploadFormSchema = uploadFieldsSchema
  .extend({ file: filePartSchema, poster: filePartSchema.optional() })
  .meta({
    id: 'MediaUpload',
    'x-limits': {
      maxPhotoBytes: MAX_PHOTO_BYTES,
      maxVideoBytes: MAX_VIDEO_BYTES,
      maxVideoDurationSec: MAX_VIDEO_DURATION_SEC,
      maxMediaCount: MAX_MEDIA_COUNT,
    },
  });

export const mediaReviewSchema = z
  .object({ status: z.enum(['approved', 'rejected']) })
  .meta({ id: 'MediaReview' });

export const mediaIdsSchema = z
  .object({ mediaIds: z.array(idSchema).min(1).max(MAX_MEDIA_COUNT) })
  .meta({ id: 'MediaIds' });

export type MediaListQuery = z.infer<typeof mediaListQuerySchema>;
export type MediaReview = z.infer<typeof mediaReviewSchema>;
export type UploadFields = z.infer<typeof uploadFieldsSchema>;
export type Media = z.infer<typeof mediaSchema>;
