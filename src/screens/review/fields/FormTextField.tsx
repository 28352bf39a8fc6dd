import type { ReactNode } from 'react';

import { TextField, type TextFieldProps } from '../../../components/fields/TextField';
import { useLocale } from '../../../i18n/useLocale';
import { FieldAnchor } from './FieldAnchor';
import { useField } from './useField';

interface FormTextFieldProps extends Omit<TextFieldProps, 'label'> {
  name: 'title' | 'issuer' | 'notes' | 'amount' | 'creditorName' | 'iban' | 'reference';
  /** Applied when the user leaves the field, never while typing. */
  formatText?: (text: string) => string;
}

export function FormTextField({ name, formatText, ...props }: FormTextFieldProps): ReactNode {
  const { t } = useLocale();
  const { value, error, badge, setValue, activateField, leaveField } = useField(name);

  function finishEditing(): void {
    const formatted = formatText?.(value) ?? value;
    if (formatted !== value) setValue(formatted);
    leaveField();
  }

  return (
    <FieldAnchor name={name}>
      <TextField
        label={t(`fields.${name}`)}
        value={value}
        error={error}
        badge={badge}
        onChangeText={setValue}
        onFocus={activateField}
        onBlur={finishEditing}
        {...props}
      />
    </FieldAnchor>
  );
}
