import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { DocumentRecord } from '../../actions/documents/loadDocumentRecord';
import { applyStoredFiles, loadPages } from '../../actions/drafts/draftPages';
import { useErrorReporting } from '../../components/overlays/useErrorReporting';
import { useActionContext } from '../../hooks/appState';
import { useDocumentRecord } from '../../hooks/documentQueries';
import { useDraftActions } from '../../hooks/useDrafts';

/** A dunning letter or an import can add pages during an edit, and Save must not delete them. */
export function useStoredPages(draftId: string, documentId: string): void {
  const context = useActionContext();
  const { getDraft, storeDraft } = useDraftActions();
  const runReportingErrors = useErrorReporting();
  const { data: record } = useDocumentRecord(documentId);
  const storedUrisRef = useRef<string[]>(null);

  const updateDraft = useEffectEvent((storedRecord: DocumentRecord, previousUris: string[]) =>
    runReportingErrors(async () => {
      const { files } = await loadPages(context, storedRecord);
      storeDraft(applyStoredFiles(getDraft(draftId), previousUris, files));
    }),
  );

  useEffect(() => {
    if (!record) return;
    const storedUris = record.files.map(({ localUri }) => localUri);
    const previousUris = storedUrisRef.current ?? storedUris;
    storedUrisRef.current = storedUris;
    if (!isEqual(previousUris, storedUris)) void updateDraft(record, previousUris);
  }, [record]);
}
