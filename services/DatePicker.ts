import type { ComponentType, ReactNode } from 'react';

export interface WheelDialogProps {
  title: string;
  onConfirm(): void;
  onCancel(): void;
  children: ReactNode;
}

export interface DatePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  value: Date;
  maximumDate: Date;
  colorScheme: 'dark' | 'light';
  /** Frames a platform picker that has no dialog of its own. */
  WheelDialog: ComponentType<WheelDialogProps>;
  onConfirm(value: Date): void;
  onCancel(): void;
}

/** The platform's modal date picker. It opens on mount; unmount it from either callback. */
export type DatePicker = ComponentType<DatePickerProps>;
