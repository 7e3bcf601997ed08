import type { DraftFiles } from '@/device/draft-files';

export const browserDraftFiles: DraftFiles = {};
