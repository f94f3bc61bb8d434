/** A file's layout is inferred from this many rows, so that inference takes constant time. */
export const SAMPLE_SIZE = 200;

/** Columns after this many are never read. */
export const MAX_COLUMN_COUNT = 30;

/** Returns the fraction of the first SAMPLE_SIZE items that match, or 0 without items. */
export function getMatchRatio<Item>(items: Item[], isMatch: (item: Item) => boolean): number {
  const sample = items.slice(0, SAMPLE_SIZE);
  return sample.filter(isMatch).length / Math.max(sample.length, 1);
}
