import { useState, type ReactNode } from 'react';

import { NOTICE_UNITS, type NoticeUnit } from '../../domain/document';
import { formatDuration } from '../../i18n/phrases';
import { useLocale } from '../../i18n/useLocale';
import { Button } from '../Button';
import { RowGroup } from '../Card';
import { Chip, ChipGroup } from '../Chip';
import type { CloseOverlay } from '../overlays/OverlayHost';
import { Sheet } from '../overlays/Sheet';
import { TextField } from './TextField';

export interface Duration {
  count: number;
  unit: NoticeUnit;
}

export interface DurationSheetProps {
  title: string;
  message?: string;
  value: Duration | null;
  presets: Duration[];
  minCount?: number;
  /** The units on offer, each with its largest count. */
  maxCounts: Partial<Record<NoticeUnit, number>>;
  close: CloseOverlay<Duration>;
}

/** One tap for a common duration, or a number for any other. */
export function DurationSheet({
  value,
  presets,
  minCount = 0,
  maxCounts,
  close,
  ...heading
}: DurationSheetProps): ReactNode {
  const { t } = useLocale();
  const units = NOTICE_UNITS.filter((candidate) => candidate in maxCounts);
  const [unit, setUnit] = useState(value?.unit ?? units.at(-1) ?? 'months');
  const [text, setText] = useState(value ? String(value.count) : '');
  const [hasError, setHasError] = useState(false);
  const maxCount = maxCounts[unit] ?? 0;

  function submitText(): void {
    const count = /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
    if (count >= minCount && count <= maxCount) close({ count, unit });
    else setHasError(true);
  }

  return (
    <Sheet onDismiss={close} {...heading}>
      <ChipGroup>
        {presets.map((preset) => (
          <Chip
            key={`${preset.count} ${preset.unit}`}
            variant="surface"
            label={formatDuration(t, preset.count, preset.unit)}
            isSelected={String(preset.count) === text && preset.unit === unit}
            onPress={() => close(preset)}
          />
        ))}
      </ChipGroup>
      <RowGroup>
        <TextField
          label={t(`common.numberOf.${unit}`)}
          placeholder={`${minCount}–${maxCount}`}
          value={text}
          error={
            hasError ? t('common.numberOutOfRange', { min: minCount, max: maxCount }) : undefined
          }
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          onChangeText={(newText) => {
            setText(newText);
            setHasError(false);
          }}
          onSubmitEditing={submitText}
        />
      </RowGroup>
      {units.length > 1 && (
        <ChipGroup>
          {units.map((option) => (
            <Chip
              key={option}
              variant="surface"
              label={t(`common.unit.${option}`)}
              isSelected={option === unit}
              onPress={() => setUnit(option)}
            />
          ))}
        </ChipGroup>
      )}
      <Button label={t('common.done')} onPress={submitText} />
    </Sheet>
  );
}
