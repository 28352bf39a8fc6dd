import { createElement } from 'react';

import type { DateTimePicker, DateTimePickerProps } from '../../src/services/system';

function PickerView({ value, accessibilityLabel, onChange, onDismiss }: DateTimePickerProps) {
  return createElement('TextInput', {
    testID: 'date-time-picker',
    accessibilityLabel,
    value,
    onChangeText: onChange,
    onDismiss,
  });
}

/** `fireEvent.changeText` confirms a value, and `fireEvent(picker, 'dismiss')` cancels. */
export function createFakeDateTimePicker(): DateTimePicker {
  return { presentation: 'dialog', PickerView };
}
