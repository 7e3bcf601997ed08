import { z } from 'zod';
import { createLineSchema, createTextSchema, idSchema } from '../../http/field-schemas.js';

const MAX_BLOCK_COUNT = 200;
const MAX_LIST_ITEM_COUNT = 100;
const MAX_SPAN_COUNT = 500;
const MAX_SPAN_LENGTH = 5000;
const MAX_LINK_LENGTH = 2000;
const LINK_PATTERN = /^(https?:\/\/[^\s/]|mailto:[^\s@]+@)\S+$/i;
const LINK_MESSAGE = 'A link must be a web address (https or http) or an email address';

const trimmedTextSchema = createTextSchema(MAX_SPAN_LENGTH);

/** Not trimmed, because the spaces between words lie at the edges of spans. */
const spanTextSchema = z
  .string()
  .min(1)
  .max(MAX_SPAN_LENGTH, {
    error: `Keep each block to ${MAX_SPAN_LENGTH} characters or fewer`,
    abort: true,
  })
  .refine((text) => trimmedTextSchema.safeParse(text).success, 'Remove the unreadable characters');

const linkSchema = createTextSchema(MAX_LINK_LENGTH).refine(
  (link) => LINK_PATTERN.test(link) && URL.canParse(link),
  LINK_MESSAGE,
);

const spanSchema = z
  .object({
    text: spanTextSchema,
    bold: z.boolean().optional(),
    italic: z.boolean().optional(),
    link: linkSchema.optional(),
  })
  .meta({ id: 'ArticleSpan', description: 'Plain text in one style. `text` is never markup.' });

const spansSchema = z.array(spanSchema).min(1).max(MAX_SPAN_COUNT);

const blockSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('paragraph'), spans: spansSchema }),
    z.object({ type: z.literal('heading'), spans: spansSchema }),
    z.object({ type: z.literal('quote'), spans: spansSchema, attribution: createLineSchema(120) }),
    z.object({
      type: z.literal('list'),
      ordered: z.boolean(),
      items: z.array(spansSchema).min(1).max(MAX_LIST_ITEM_COUNT),
    }),
    z.object({ type: z.literal('image'), imageId: idSchema, caption: createLineSchema(300) }),
  ])
  .meta({ id: 'ArticleBlock' });

export const bodySchema = z
  .array(blockSchema)
  .max(MAX_BLOCK_COUNT, `An article can have up to ${MAX_BLOCK_COUNT} blocks`);

export type ArticleBlock = z.infer<typeof blockSchema>;
