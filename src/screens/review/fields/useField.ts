import History from 'lucide-react-native/icons/history';
import QrCode from 'lucide-react-native/icons/qr-code';
import TextSearch from 'lucide-react-native/icons/text-search';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useStore } from 'zustand';

import type { BadgeProps } from '../../../components/Badge';
import type { FormValues } from '../../../domain/documentForm';
import type { FieldErrorCode } from '../../../domain/fieldSchemas';
import { useLocale } from '../../../i18n/useLocale';
import { useReview, type FieldName } from '../ReviewContext';

const SOURCE_BADGES = {
  qr: { icon: QrCode, tone: 'success' },
  text: { icon: TextSearch, tone: 'link' },
  history: { icon: History, tone: 'neutral' },
} as const;

export interface Field<Value> {
  value: Value;
  error: string | undefined;
  /** The "from QR" or "from text" tag, while the value is the suggested one. */
  badge: BadgeProps | undefined;
  setValue: (value: Value) => void;
  activateField: () => void;
  /** Validates the field when the user leaves it. */
  leaveField: () => void;
}

export function useField<Name extends FieldName>(name: Name): Field<FormValues[Name]> {
  const { t } = useLocale();
  const { item, activeField } = useReview();
  const { field, fieldState } = useController<FormValues>({ name });
  const errorCode = fieldState.error?.type as FieldErrorCode | undefined;
  const source = field.value === item.values[name] ? item.sources[name] : undefined;

  return {
    value: field.value as FormValues[Name],
    error: errorCode && t(`fieldError.${errorCode}`),
    badge: source && { label: t(`review.source.${source.kind}`), ...SOURCE_BADGES[source.kind] },
    setValue: field.onChange,
    activateField: () => activeField.setState({ name }),
    leaveField: field.onBlur,
  };
}

export function useIsActiveField(name: FieldName): boolean {
  return useStore(useReview().activeField, (field) => field.name === name);
}

/** Renders its caller again only when the result of `select` changes, not on every keystroke. */
export function useFormValue<Result>(select: (values: FormValues) => Result): Result {
  const { control, getValues } = useFormContext<FormValues>();
  useWatch({ control, compute: select });
  return select(getValues());
}
