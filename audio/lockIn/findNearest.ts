/** The index of the event nearest to `timeS`. `events` must be sorted and not empty. */
export function findNearestIndex(
  events: readonly { timeS: number }[],
  timeS: number,
): number {
  let low = 0;
  let high = events.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const boundaryS = (events[middle].timeS + events[middle + 1].timeS) / 2;
    if (timeS <= boundaryS) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}
