/** Lengths are in points, 72 to the inch, from the page's top left corner. */
export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const PAGE_WIDTH = 5.5 * 72;
export const PAGE_HEIGHT = 8.5 * 72;
export const MARGIN = 22;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;

export const COVER_FRAME: Frame = { x: 0, y: 0, width: PAGE_WIDTH, height: 512 };
export const MAX_BACK_PHOTO_COUNT = 4;

const GAP = 6;
const GRID: Frame = { x: MARGIN, y: MARGIN, width: CONTENT_WIDTH, height: 432 };

function splitIntoColumns(frame: Frame, leftFraction: number): [Frame, Frame] {
  const leftWidth = (frame.width - GAP) * leftFraction;
  return [
    { ...frame, width: leftWidth },
    { ...frame, x: frame.x + leftWidth + GAP, width: frame.width - GAP - leftWidth },
  ];
}

function splitIntoRows(frame: Frame): [Frame, Frame] {
  const height = (frame.height - GAP) / 2;
  return [
    { ...frame, height },
    { ...frame, y: frame.y + height + GAP, height },
  ];
}

/** Returns one frame for each photo on the back, in portfolio order. */
export function getBackFrames(photoCount: number): Frame[] {
  if (photoCount === 0) return [];
  if (photoCount === 1) return [GRID];
  if (photoCount === 2) {
    // Two full-height columns would crop portraits too narrowly, so they are staggered.
    const height = 300;
    const [left, right] = splitIntoColumns({ ...GRID, height }, 0.5);
    return [left, { ...right, y: GRID.y + GRID.height - height }];
  }
  if (photoCount === 3) {
    const [left, right] = splitIntoColumns(GRID, 0.6);
    return [left, ...splitIntoRows(right)];
  }
  return splitIntoRows(GRID).flatMap((row) => splitIntoColumns(row, 0.5));
}
