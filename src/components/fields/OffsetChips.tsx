import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import type { DocumentType } from '../../domain/document';
import { MAX_OFFSET_COUNT, MAX_OFFSET_DAYS, sortOffsets } from '../../domain/reminderOffsets';
import { formatOffset } from '../../i18n/phrases';
import { useLocale } from '../../i18n/useLocale';
import { Chip, ChipGroup } from '../Chip';
import { useOverlays } from '../overlays/OverlayHost';
import { Text } from '../Text';
import { DurationSheet, type Duration } from './DurationSheet';

const COMMON_OFFSETS: Record<DocumentType, number[]> = {
  bill: [14, 7, 3, 1, 0],
  warranty: [60, 30, 14, 7, 0],
  contract: [60, 30, 14, 7, 0],
  other: [180, 90, 30, 7, 0],
};

const FURTHER_OFFSETS = [2, 5, 10, 21, 45, 120];

interface OffsetChipsProps {
  type: DocumentType;
  offsets: readonly number[];
  onChange: (offsets: number[]) => unknown;
}

export function OffsetChips({ type, offsets, onChange }: OffsetChipsProps): ReactNode {
  const { t } = useLocale();
  const { openOverlay } = useOverlays();
  const isFull = offsets.length >= MAX_OFFSET_COUNT;

  function addOffset(offset: number): unknown {
    return onChange(sortOffsets([...new Set([...offsets, offset])]));
  }

  async function addCustomOffset(): Promise<void> {
    const duration = await openOverlay<Duration>((close) => (
      <DurationSheet
        title={t('common.customOffsetTitle')}
        value={null}
        presets={FURTHER_OFFSETS.map((count) => ({ count, unit: 'days' }))}
        maxCounts={{ days: MAX_OFFSET_DAYS }}
        close={close}
      />
    ));
    if (duration) await addOffset(duration.count);
  }

  return (
    <>
      <ChipGroup>
        {sortOffsets([...new Set([...COMMON_OFFSETS[type], ...offsets])]).map((offset) => {
          const isSelected = offsets.includes(offset);
          return (
            <Chip
              key={offset}
              role="checkbox"
              label={offset === 0 ? t('common.onTheDay') : t('common.days', { count: offset })}
              accessibilityLabel={formatOffset(t, offset)}
              isSelected={isSelected}
              isDisabled={isFull && !isSelected}
              onPress={() =>
                isSelected
                  ? onChange(offsets.filter((other) => other !== offset))
                  : addOffset(offset)
              }
            />
          );
        })}
        <Chip
          role="button"
          icon={Plus}
          label={t('common.customOffset')}
          isDisabled={isFull}
          onPress={addCustomOffset}
        />
      </ChipGroup>
      {isFull && (
        <Text variant="caption" color="textSecondary">
          {t('fieldError.tooManyOffsets')}
        </Text>
      )}
    </>
  );
}
