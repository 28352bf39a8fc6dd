import type { ReactNode } from 'react';

import {
  DurationSheet,
  type Duration,
  type DurationSheetProps,
} from '../../../components/fields/DurationSheet';
import { useOverlays } from '../../../components/overlays/OverlayHost';
import { useDialogs, type Option } from '../../../components/overlays/useDialogs';
import { Row } from '../../../components/Row';
import { SwitchRow } from '../../../components/SwitchRow';
import type { NoticeUnit } from '../../../domain/document';
import type { FormValues } from '../../../domain/documentForm';
import { formatDuration } from '../../../i18n/phrases';
import { useLocale } from '../../../i18n/useLocale';
import { FieldAnchor } from './FieldAnchor';
import { useField } from './useField';

interface FormSwitchRowProps {
  name: 'isPaid' | 'isPaidAutomatically' | 'appliesToLaterPeriods';
  subtitle?: string;
}

export function FormSwitchRow({ name, subtitle }: FormSwitchRowProps): ReactNode {
  const { t } = useLocale();
  const { value, setValue } = useField(name);
  return (
    <SwitchRow title={t(`fields.${name}`)} subtitle={subtitle} isOn={value} onChange={setValue} />
  );
}

type OptionFieldName = 'intervalMonths' | 'reusesPaymentSlip' | 'renewalMode';

export function FormOptionRow<Name extends OptionFieldName>({
  name,
  options,
}: {
  name: Name;
  options: Option<FormValues[Name]>[];
}): ReactNode {
  const { t } = useLocale();
  const { chooseOption } = useDialogs();
  const { value, error, badge, setValue, activateField } = useField(name);
  const labelKey: `fields.${OptionFieldName}` = `fields.${name}`;
  const title = t(labelKey);
  const text = options.find((option) => option.value === value)?.title ?? t('common.choose');

  async function chooseValue(): Promise<void> {
    activateField();
    const choice = await chooseOption({ title, options, selectedValue: value });
    if (choice !== undefined) setValue(choice);
  }

  return (
    <FieldAnchor name={name}>
      <Row title={title} value={text} error={error} badge={badge} onPress={chooseValue} />
    </FieldAnchor>
  );
}

export function toMonthDurations(counts: number[]): Duration[] {
  return counts.map((count) => ({ count, unit: 'months' }));
}

interface FormDurationRowProps extends Pick<
  DurationSheetProps,
  'presets' | 'minCount' | 'maxCounts'
> {
  name: 'warrantyMonths' | 'minTermMonths' | 'renewalMonths' | 'noticeValue';
  unit?: NoticeUnit;
  onUnitChange?: (unit: NoticeUnit) => void;
  isOptional?: boolean;
}

export function FormDurationRow({
  name,
  unit = 'months',
  onUnitChange,
  isOptional = false,
  ...sheetProps
}: FormDurationRowProps): ReactNode {
  const { t } = useLocale();
  const { openOverlay } = useOverlays();
  const { value: count, error, badge, setValue, activateField } = useField(name);
  const title = t(`fields.${name}`);
  const placeholder = t(isOptional ? 'common.optional' : 'common.choose');

  async function chooseDuration(): Promise<void> {
    activateField();
    const duration = await openOverlay<Duration>((close) => (
      <DurationSheet
        title={title}
        value={count === null ? null : { count, unit }}
        close={close}
        {...sheetProps}
      />
    ));
    if (!duration) return;
    onUnitChange?.(duration.unit);
    setValue(duration.count);
  }

  return (
    <FieldAnchor name={name}>
      <Row
        title={title}
        value={count === null ? placeholder : formatDuration(t, count, unit)}
        error={error}
        badge={badge}
        onPress={chooseDuration}
      />
    </FieldAnchor>
  );
}
