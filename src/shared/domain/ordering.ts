/** Compares by code unit, which orders calendar dates and timestamps and is faster than `Intl`. */
export function compareStrings(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/** Merges two sorted arrays in linear time. */
export function mergeSorted<Element>(
  left: readonly Element[],
  right: readonly Element[],
  compare: (first: Element, second: Element) => number,
): Element[] {
  const merged: Element[] = [];
  let leftIndex = 0;
  for (const element of right) {
    let candidate = left[leftIndex];
    while (candidate !== undefined && compare(candidate, element) <= 0) {
      merged.push(candidate);
      leftIndex += 1;
      candidate = left[leftIndex];
    }
    merged.push(element);
  }
  return merged.concat(left.slice(leftIndex));
}
