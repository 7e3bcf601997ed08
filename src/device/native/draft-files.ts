import type { DraftFiles } from '../draft-files';

export const nativeDraftFiles: DraftFiles = {};
