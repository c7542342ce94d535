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

/** The platform's modal date picker. It opens on mount; unmount it from either callback. */
export type DatePicker = ComponentType<DatePickerProps>;
