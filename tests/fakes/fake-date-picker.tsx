import type { DatePicker } from '@/device/date-picker';

export class FakeDatePicker implements DatePicker {}
