export type DatePicker = Record<never, never>;
