import type { DatePickerAdapter } from '../datePicker';

export function createNativeDatePicker(): DatePickerAdapter {
  return {};
}
