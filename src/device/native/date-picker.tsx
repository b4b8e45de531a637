import type { DatePicker } from '../date-picker';

export const nativeDatePicker: DatePicker = {};
