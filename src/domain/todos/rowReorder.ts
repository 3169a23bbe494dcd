import type { ItemSpan } from './todoRows';

export interface VerticalBounds {
  top: number;
  bottom: number;
}

/** A todo on its way from one position among its siblings to another. */
export interface RowMove {
  source: ItemSpan;
  target: ItemSpan;
  /** The height of `source`, which is the gap that the other rows open. */
  sourceHeight: number;
}

/** Returns the index of the farthest sibling whose center the dragged one has passed with its leading edge. */
export function findDropIndex(
  sourceIndex: number,
  draggedBounds: VerticalBounds,
  getSiblingBounds: (index: number) => VerticalBounds | undefined,
): number {
  const getCenter = (index: number): number | undefined => {
    const bounds = getSiblingBounds(index);
    return bounds && (bounds.top + bounds.bottom) / 2;
  };
  let dropIndex = sourceIndex;
  while ((getCenter(dropIndex + 1) ?? Infinity) < draggedBounds.bottom) dropIndex += 1;
  if (dropIndex > sourceIndex) return dropIndex;
  while ((getCenter(dropIndex - 1) ?? -Infinity) > draggedBounds.top) dropIndex -= 1;
  return dropIndex;
}

/** Returns how far the item at `itemIndex` moves down to make room for the dragged one. */
export function getRowShift({ source, target, sourceHeight }: RowMove, itemIndex: number): number {
  if (itemIndex >= source.endIndex && itemIndex < target.endIndex) return -sourceHeight;
  if (itemIndex >= target.startIndex && itemIndex < source.startIndex) return sourceHeight;
  return 0;
}
