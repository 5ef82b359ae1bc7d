import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/button';
import { formatDate, uses24HourClock } from '@/shared/i18n/dates';
import { useLanguage } from '@/shared/i18n/i18n';

export interface TimeFieldProps {
  label: string;
  /** HH:mm. */
  value: string;
  onChange: (time: string) => void;
}

/** The system's own time picker, which follows the person's 12- or 24-hour clock. */
export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  const language = useLanguage();
  // A fixed winter date, on which every time of day exists.
  const moment = new Date(`2025-01-15T${value}:00`);
  const picker = {
    mode: 'time',
    value: moment,
    onValueChange: (_: unknown, picked: Date) => onChange(picked.toTimeString().slice(0, 5)),
  } as const;
  if (Platform.OS === 'ios') return <DateTimePicker {...picker} accessibilityLabel={label} />;
  const shown = formatDate(moment, 'time', language);
  return (
    <Button
      look="outline"
      label={shown}
      aria-label={`${label} ${shown}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: uses24HourClock() })}
    />
  );
}
