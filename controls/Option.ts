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
