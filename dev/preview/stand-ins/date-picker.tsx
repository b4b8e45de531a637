import type { DatePicker } from '@/device/date-picker';

export const previewDatePicker: DatePicker = {};
