import { DateTime } from 'luxon';
import { type ReactElement, useState } from 'react';

import { MAX_DATE, MIN_DATE } from '../../src/domain/dates';
import type { DateTimePickerProps } from '../../src/services/system';

const VALUE_FORMATS = { date: DateTime.DATE_HUGE, time: DateTime.TIME_24_SIMPLE };

export function PickerView({
  mode,
  value,
  accessibilityLabel,
  locale,
  colorScheme,
  accentColor,
  onChange,
}: DateTimePickerProps): ReactElement {
  // Typing passes through values such as year 0002, which a phone's picker never reports.
  const [invalidValue, setInvalidValue] = useState<string | null>(null);
  return (
    <div className="date-time-picker" style={{ colorScheme }}>
      {/* The input's own format follows the browser's locale, not the app's. */}
      {DateTime.fromISO(value, { locale }).toLocaleString(VALUE_FORMATS[mode])}
      <input
        type={mode}
        data-testid="date-time-picker"
        aria-label={accessibilityLabel}
        style={{ color: accentColor }}
        required
        {...(mode === 'date' && { min: MIN_DATE, max: MAX_DATE })}
        value={invalidValue ?? value}
        onChange={({ target }) => {
          setInvalidValue(target.validity.valid ? null : target.value);
          if (target.validity.valid) onChange(target.value);
        }}
      />
    </div>
  );
}
