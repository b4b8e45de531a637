import type { DateFieldProps, DatePicker } from '@/device/date-picker';

/** Behaves as Android's picker: pressing the field opens a dialog, which a test then answers. */
export class FakeDatePicker implements DatePicker {
  private openField: DateFieldProps | null = null;

  readonly Field = (props: DateFieldProps) =>
    props.renderButton(() => {
      this.openField = props;
    });

  confirmDialog(value: Date): void {
    if (!this.openField) throw new Error('No date dialog is open.');
    this.openField.onChange(value);
    this.openField = null;
  }
}
