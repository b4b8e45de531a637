import type { ComponentType, ReactElement } from 'react';

export type DateFieldProps = {
  label: string;
  /** An instant on the selected day in `timeZone`. The other dates are read in the same way. */
  value: Date;
  minimumDate: Date;
  /** An IANA name, such as "Europe/London". */
  timeZone: string;
  colorScheme: 'dark' | 'light';
  accentColor: string;
  onChange(value: Date): void;
  /** Draws the control on a platform whose picker is only a dialog. */
  renderButton(openDialog: () => void): ReactElement;
};

export interface DatePicker {
  /** Shows a date, and opens the platform's calendar when pressed. */
  Field: ComponentType<DateFieldProps>;
}
