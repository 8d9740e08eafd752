/** Ascending, disjoint ranges. `end` is exclusive. */
export type IndexRanges = { start: number; end: number }[];

export function countIndexes(ranges: IndexRanges): number {
  return ranges.reduce((count, { start, end }) => count + end - start, 0);
}

export function listIndexes(ranges: IndexRanges, maxCount: number): number[] {
  const indexes: number[] = [];
  for (const { start, end } of ranges) {
    for (let index = start; index < end && indexes.length < maxCount; index++) indexes.push(index);
  }
  return indexes;
}

/** `index` must be greater than every index in `ranges`. */
export function appendIndex(ranges: IndexRanges, index: number): IndexRanges {
  const lastRange = ranges.at(-1);
  return lastRange?.end === index
    ? [...ranges.slice(0, -1), { start: lastRange.start, end: index + 1 }]
    : [...ranges, { start: index, end: index + 1 }];
}

export function removeIndexes(ranges: IndexRanges, ascendingIndexes: number[]): IndexRanges {
  const remainingRanges: IndexRanges = [];
  for (const range of ranges) {
    let { start } = range;
    for (const index of ascendingIndexes) {
      if (index < start || index >= range.end) continue;
      remainingRanges.push({ start, end: index });
      start = index + 1;
    }
    remainingRanges.push({ start, end: range.end });
  }
  return remainingRanges.filter(({ start, end }) => start < end);
}
