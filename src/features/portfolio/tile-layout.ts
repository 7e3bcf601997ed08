import { useWindowDimensions } from 'react-native';
import type { Size } from '@/components/ui/image-source';
import { PORTRAIT_ASPECT_RATIO, spacing } from '@/constants/theme';

export const TILE_GAP = 6;
const MIN_COLUMN_COUNT = 3;
const MAX_TILE_WIDTH = 160;

export function useTileLayout(): { columnCount: number; tileSize: Size } {
  const gridWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(gridWidth / MAX_TILE_WIDTH));
  const width = (gridWidth - TILE_GAP * (columnCount - 1)) / columnCount;
  return { columnCount, tileSize: { width, height: width / PORTRAIT_ASPECT_RATIO } };
}
