import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import type { DatePickerAdapter, DateTimeControlProps } from '../../src/adapters/datePicker';
import { IconButton, Row, Text } from '../../src/ui';

const TIME_STEP_MINUTES = 30;

export type FakeDatePicker = DatePickerAdapter;

/** Steps by a day or by half an hour. Its buttons are labelled '<label>: earlier' and '<label>: later'. */
function FakeDateTimeControl({ mode, label, value, formattedValue, onChange }: DateTimeControlProps): ReactNode {
  function stepValue(stepCount: number): void {
    onChange(mode === 'date' ? addDays(value, stepCount) : addMinutes(value, stepCount * TIME_STEP_MINUTES));
  }

  return (
    <Row>
      <IconButton label={`${label}: earlier`} icon={ChevronLeft} onPress={() => stepValue(-1)} />
      <Text variant="bodyStrong" align="center" allowFontScaling={false} style={{ minWidth: 68 }}>
        {formattedValue}
      </Text>
      <IconButton label={`${label}: later`} icon={ChevronRight} onPress={() => stepValue(1)} />
    </Row>
  );
}

export function createFakeDatePicker(): FakeDatePicker {
  return { DateTimeControl: FakeDateTimeControl };
}
