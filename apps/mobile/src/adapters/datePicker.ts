export type DatePickerAdapter = object;
