import type { ComponentType } from 'react';

export type DateTimeControlProps = {
  mode: 'date' | 'time';
  /** For screen readers. */
  label: string;
  value: Date;
  /** `value` as text, for a platform whose picker is a dialog behind a button. */
  formattedValue: string;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Only the part of `value` that `mode` names is meaningful. */
  onChange: (value: Date) => void;
};

export type DatePickerAdapter = {
  /** A control for the end of a row. It works in the phone's time zone. */
  DateTimeControl: ComponentType<DateTimeControlProps>;
};
