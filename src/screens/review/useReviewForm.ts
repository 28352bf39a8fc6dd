import { mapValues } from 'es-toolkit/object/mapValues';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { FormValues } from '../../domain/documentForm';
import type { DocumentInput } from '../../domain/documentInput';
import { resolveReminders } from '../../domain/formDates';
import { validateForm } from '../../domain/validateForm';
import { useSettings } from '../../hooks/appState';
import { useServices } from '../../services/Services';

export function useReviewForm(
  defaultValues: FormValues,
): UseFormReturn<FormValues, unknown, DocumentInput> {
  const settings = useSettings();
  const { clock } = useServices();
  const form = useForm<FormValues, unknown, DocumentInput>({
    defaultValues,
    mode: 'onTouched',
    shouldFocusError: false,
    resolver: (values) => {
      const { offsets } = resolveReminders(values, settings, clock.getNow());
      const { input, errors } = validateForm(values, offsets);
      return input
        ? { values: input, errors: {} }
        : { values: {}, errors: mapValues(errors, (code) => ({ type: String(code) })) };
    },
  });

  // A code that was read with a wrong checksum shows its error from the start.
  const { trigger } = form;
  useEffect(() => void trigger(['iban', 'reference']), [trigger]);

  return form;
}
