import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { MAX_DATE, MIN_DATE } from '../domain/dates';
import type { DateTimePicker, DateTimePickerProps } from '../services/system';

type PickerMode = DateTimePickerProps['mode'];

interface NativeOptions {
  mode: PickerMode;
  value: Date;
  timeZoneName: string;
  minimumDate?: Date;
  maximumDate?: Date;
}

// The pickers run in UTC, so neither the device's zone nor a DST gap can shift a value.
function createNativeOptions(mode: PickerMode, value: string): NativeOptions {
  if (mode === 'time') {
    return { mode, timeZoneName: 'UTC', value: new Date(`2000-01-01T${value}:00Z`) };
  }
  return {
    mode,
    timeZoneName: 'UTC',
    value: new Date(`${value}T12:00:00Z`),
    minimumDate: new Date(`${MIN_DATE}T00:00:00Z`),
    maximumDate: new Date(`${MAX_DATE}T23:59:59Z`),
  };
}

function formatValue(mode: PickerMode, selection: Date): string {
  const timestamp = selection.toISOString();
  if (mode === 'time') return timestamp.slice(11, 16);

  // Android's calendar applies the limits in the device's zone, which can expose one more day.
  const date = timestamp.slice(0, 10);
  if (date < MIN_DATE) return MIN_DATE;
  return date > MAX_DATE ? MAX_DATE : date;
}

function InlinePicker({
  mode,
  value,
  accessibilityLabel,
  locale,
  colorScheme,
  accentColor,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <NativePicker
      {...createNativeOptions(mode, value)}
      display={mode === 'date' ? 'inline' : 'spinner'}
      style={styles.inlinePicker}
      accessibilityLabel={accessibilityLabel}
      locale={locale}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, selection) => onChange(formatValue(mode, selection))}
    />
  );
}

// The library's component reopens its dialog, and resets the selection, whenever a callback prop
// changes identity. Its imperative API opens the dialog once.
function DialogPicker({ mode, value, onChange, onDismiss }: DateTimePickerProps): null {
  const reportChange = useEffectEvent(onChange);
  const reportDismissal = useEffectEvent(onDismiss);
  const getInitialValue = useEffectEvent(() => value);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...createNativeOptions(mode, getInitialValue()),
      onValueChange: (_event, selection) => reportChange(formatValue(mode, selection)),
      onDismiss: () => reportDismissal(),
      onError: () => reportDismissal(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export function createDateTimePicker(): DateTimePicker {
  return Platform.OS === 'ios'
    ? { presentation: 'inline', PickerView: InlinePicker }
    : { presentation: 'dialog', PickerView: DialogPicker };
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
