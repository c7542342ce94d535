export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props shared by controls that select one of several options. */
export interface SelectProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  disabled?: boolean;
}

/** One option for each integer from `first` to `last` inclusive. */
export function createIntegerOptions(
  first: number,
  last: number,
  formatLabel: (value: number) => string = String,
): Option<number>[] {
  return Array.from({ length: last - first + 1 }, (_, index) => ({
    value: first + index,
    label: formatLabel(first + index),
  }));
}
