import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect, useRef } from 'react';
import { useFormContext } from 'react-hook-form';

import { toFormValues, type FormValues } from '../../domain/documentForm';
import { useDocumentRecord } from '../../hooks/documentQueries';
import type { FieldName } from './ReviewContext';

/**
 * "Mark paid" on a notification or an import can change a document while it is being edited. Such
 * a change reaches the fields that the user has not changed, so that Save does not revert it.
 */
export function useStoredChanges(documentId: string): void {
  const { getValues, setValue } = useFormContext<FormValues>();
  const { data: record } = useDocumentRecord(documentId);
  const storedValuesRef = useRef<Partial<FormValues>>(null);

  useEffect(() => {
    // A period that was deleted meanwhile would otherwise be saved as a second series.
    if (record === null && storedValuesRef.current?.intervalMonths)
      setValue('intervalMonths', null);
    if (!record) return;
    const storedValues = toFormValues(record.document, record.series);
    const previousValues = storedValuesRef.current ?? storedValues;
    storedValuesRef.current = storedValues;

    for (const [name, value] of Object.entries(storedValues) as [
      FieldName,
      FormValues[FieldName],
    ][]) {
      const isUnedited = isEqual(getValues(name), previousValues[name]);
      if (isUnedited && !isEqual(value, previousValues[name])) setValue(name, value);
    }
  }, [getValues, record, setValue]);
}
