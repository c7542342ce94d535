/** Drops the oldest value of `window`, at index 0, and stores `value` last. */
export function appendToWindow(window: Float64Array, value: number): void {
  window.copyWithin(0, 1);
  window[window.length - 1] = value;
}
