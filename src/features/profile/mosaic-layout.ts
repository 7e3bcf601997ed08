import type { Size } from '@/components/ui/image-source';
import { isLandscape } from '@/components/ui/image-source';
import { PORTRAIT_ASPECT_RATIO } from '@/constants/theme';

export const MOSAIC_GAP = 6;
const MAX_LANDSCAPE_ASPECT_RATIO = 2.4;

export interface MosaicTile extends Size {
  itemIndex: number;
  left: number;
  top: number;
}

export interface MosaicRow {
  height: number;
  tiles: MosaicTile[];
}

/** Groups item indexes into rows, in order: a landscape alone, portraits in threes or twos. */
function groupIntoRows(items: Size[]): number[][] {
  const rows: number[][] = [];
  let startIndex = 0;
  while (startIndex < items.length) {
    const remainingItems = items.slice(startIndex);
    const landscapeOffset = remainingItems.findIndex(isLandscape);
    const portraitCount = landscapeOffset === -1 ? remainingItems.length : landscapeOffset;
    // Four portraits split two and two, so that none is left alone.
    const rowLength = portraitCount === 4 ? 2 : Math.min(3, Math.max(1, portraitCount));
    rows.push(Array.from({ length: rowLength }, (_, offset) => startIndex + offset));
    startIndex += rowLength;
  }
  return rows;
}

function layOutEqualTiles(itemIndexes: number[], rowWidth: number, aspectRatio: number): MosaicRow {
  const width = (rowWidth + MOSAIC_GAP) / itemIndexes.length - MOSAIC_GAP;
  const height = Math.round(width / aspectRatio);
  const tiles = itemIndexes.map((itemIndex, column) => ({
    itemIndex,
    width,
    height,
    top: 0,
    left: column * (width + MOSAIC_GAP),
  }));
  return { height, tiles };
}

/** One large tile beside two stacked small ones. */
function layOutFeature(itemIndexes: number[], rowWidth: number, isMirrored: boolean): MosaicRow {
  const smallWidth = (rowWidth - 2 * MOSAIC_GAP) / 3;
  const smallHeight = Math.round(smallWidth / PORTRAIT_ASPECT_RATIO);
  const largeWidth = rowWidth - smallWidth - MOSAIC_GAP;
  const height = 2 * smallHeight + MOSAIC_GAP;
  const largeFrame = {
    width: largeWidth,
    height,
    top: 0,
    left: isMirrored ? smallWidth + MOSAIC_GAP : 0,
  };
  const smallFrame = {
    width: smallWidth,
    height: smallHeight,
    left: isMirrored ? 0 : largeWidth + MOSAIC_GAP,
  };
  const tiles = itemIndexes.map((itemIndex, position) =>
    position === 0
      ? { itemIndex, ...largeFrame }
      : { itemIndex, ...smallFrame, top: (position - 1) * (smallHeight + MOSAIC_GAP) },
  );
  return { height, tiles };
}

export function layOutMosaic(items: Size[], rowWidth: number): MosaicRow[] {
  return groupIntoRows(items).map((itemIndexes, rowIndex) => {
    const firstItem = items[itemIndexes[0] ?? 0];
    if (firstItem && isLandscape(firstItem)) {
      const aspectRatio = Math.min(firstItem.width / firstItem.height, MAX_LANDSCAPE_ASPECT_RATIO);
      return layOutEqualTiles(itemIndexes, rowWidth, aspectRatio);
    }
    return itemIndexes.length === 3 && rowIndex % 2 === 0
      ? layOutFeature(itemIndexes, rowWidth, rowIndex % 4 === 2)
      : layOutEqualTiles(itemIndexes, rowWidth, PORTRAIT_ASPECT_RATIO);
  });
}
