import * as z from 'zod';
import { createTextSchema } from '@/utils/field-schemas';

export const MAX_BLOCK_COUNT = 200;
const MAX_LIST_ITEM_COUNT = 100;
const MAX_CAPTION_LENGTH = 300;

/** A list has one item on each line that is not blank. */
export function splitListItems(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

/** Every type has the same fields, so that changing a block's type keeps its text. */
const blockSchema = z
  .object({
    type: z.enum(['paragraph', 'heading', 'quote', 'bulletList', 'numberedList', 'image']),
    /** Markup, or an image's plain caption. */
    text: createTextSchema(5000),
    attribution: createTextSchema(120),
    imageId: z.string(),
  })
  .superRefine(({ type, text, imageId }, context) => {
    const addError = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const isList = type === 'bulletList' || type === 'numberedList';
    if (isList && splitListItems(text).length > MAX_LIST_ITEM_COUNT) {
      addError('text', `Keep a list to ${MAX_LIST_ITEM_COUNT} items or fewer`);
    }
    if (type === 'image' && text.length > MAX_CAPTION_LENGTH) {
      addError('text', `Keep this to ${MAX_CAPTION_LENGTH} characters or fewer`);
    }
    if (type === 'image' && text && !imageId)
      addError('imageId', 'Choose a photo for this caption');
  });

/** A draft may be incomplete; `listPublishErrors` has the further rules for publishing. */
export const articleFormSchema = z.object({
  title: createTextSchema(140),
  category: z.enum(['news', 'editorial', 'feature']),
  coverImageId: z.string(),
  blocks: z.array(blockSchema).max(MAX_BLOCK_COUNT),
});

export type ArticleFormValues = z.infer<typeof articleFormSchema>;
export type BlockValues = z.infer<typeof blockSchema>;
export type BlockType = BlockValues['type'];

export function createBlock(type: BlockType, values: Partial<BlockValues> = {}): BlockValues {
  return { type, text: '', attribution: '', imageId: '', ...values };
}

export function isBlockEmpty({ text, imageId }: BlockValues): boolean {
  return text.trim() === '' && imageId === '';
}

interface PublishError {
  name: 'title' | 'coverImageId' | 'blocks.0.text' | 'root';
  message: string;
}

export function listPublishErrors({
  coverImageId,
  title,
  blocks,
}: ArticleFormValues): PublishError[] {
  const errors: PublishError[] = [];
  if (!coverImageId)
    errors.push({ name: 'coverImageId', message: 'A published article needs a cover' });
  if (!title.trim())
    errors.push({ name: 'title', message: 'A published article needs a headline' });
  if (blocks.every(isBlockEmpty)) {
    const name = blocks.length > 0 ? 'blocks.0.text' : 'root';
    errors.push({ name, message: 'A published article needs some writing' });
  }
  return errors;
}
