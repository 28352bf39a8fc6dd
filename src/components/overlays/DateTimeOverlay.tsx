import { useState, type ReactNode } from 'react';

import { useLocale } from '../../i18n/useLocale';
import { useServices } from '../../services/Services';
import type { DateTimePickerProps } from '../../services/system';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../Button';
import type { CloseOverlay } from './OverlayHost';
import { Sheet } from './Sheet';

export interface DateTimeRequest extends Pick<DateTimePickerProps, 'mode' | 'value'> {
  title: string;
}

/** The system's date or time picker: its own dialog on Android, inside a sheet on iOS. */
export function DateTimeOverlay({
  title,
  mode,
  value: initialValue,
  close,
}: DateTimeRequest & { close: CloseOverlay<string> }): ReactNode {
  const { t, languageTag } = useLocale();
  const { scheme, colors } = useTheme();
  const { presentation, PickerView } = useServices().dateTimePicker;
  const [value, setValue] = useState(initialValue);

  const picker = (
    <PickerView
      mode={mode}
      value={value}
      accessibilityLabel={title}
      locale={languageTag}
      colorScheme={scheme}
      accentColor={colors.link}
      onChange={presentation === 'dialog' ? close : setValue}
      onDismiss={() => close()}
    />
  );
  if (presentation === 'dialog') return picker;
  return (
    <Sheet title={title} onDismiss={close}>
      {picker}
      <Button label={t('common.done')} onPress={() => close(value)} />
    </Sheet>
  );
}
