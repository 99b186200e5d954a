import type { DatePickerAdapter } from '../../src/adapters/datePicker';

export type FakeDatePicker = DatePickerAdapter;

export function createFakeDatePicker(): FakeDatePicker {
  return {};
}
