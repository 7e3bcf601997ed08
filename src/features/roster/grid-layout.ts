import { PORTRAIT_ASPECT_RATIO, spacing } from '@/constants/theme';

export const COLUMN_GAP = spacing.md;
const MIN_COLUMN_COUNT = 2;
const MIN_CARD_WIDTH = 160;

export interface GridLayout {
  columnCount: number;
  cardWidth: number;
  coverHeight: number;
}

export function getGridLayout(screenWidth: number): GridLayout {
  const availableWidth = screenWidth - 2 * spacing.gutter + COLUMN_GAP;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(availableWidth / (MIN_CARD_WIDTH + COLUMN_GAP)),
  );
  const cardWidth = availableWidth / columnCount - COLUMN_GAP;
  return { columnCount, cardWidth, coverHeight: Math.round(cardWidth / PORTRAIT_ASPECT_RATIO) };
}
