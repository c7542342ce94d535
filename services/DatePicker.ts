import type { ComponentType } from 'react';

export interface DatePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  value: Date;
  maximumDate: Date;
  colorScheme: 'dark' | 'light';
  onConfirm(value: Date): void;
  onCancel(): void;
}

/** The platform's modal date picker. It is open while it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
