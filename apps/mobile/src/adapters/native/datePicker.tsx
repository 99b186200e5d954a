import { useLingui } from '@lingui/react';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button, useActiveColorScheme, useColors } from '../../ui';
import type { DatePickerAdapter, DateTimeControlProps } from '../datePicker';

const IOS_MINUTE_INTERVAL = 5;

function IosDateTimeControl({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimeControlProps): ReactNode {
  const { i18n } = useLingui();
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      display="compact"
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      minuteInterval={IOS_MINUTE_INTERVAL}
      locale={i18n.locales?.[0] ?? i18n.locale}
      accentColor={colors.primary}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

function AndroidDateTimeControl(props: DateTimeControlProps): ReactNode {
  const { mode, value, formattedValue, minimumDate, maximumDate, onChange } = props;

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => onChange(date),
    });
  }

  return <Button variant="muted" isCompact label={formattedValue} onPress={openDialog} />;
}

export function createNativeDatePicker(): DatePickerAdapter {
  return { DateTimeControl: Platform.OS === 'ios' ? IosDateTimeControl : AndroidDateTimeControl };
}
