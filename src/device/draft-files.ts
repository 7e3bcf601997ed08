export type DraftFiles = object;
