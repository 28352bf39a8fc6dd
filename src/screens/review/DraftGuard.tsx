import { useEffect, useState, type ReactNode, type RefObject } from 'react';
import { useFormState } from 'react-hook-form';

import { isStaged } from '../../actions/capture/draftFiles';
import type { Draft } from '../../actions/drafts/Draft';
import { retainFiles } from '../../actions/files/attachmentFiles';
import { useActionContext } from '../../hooks/appState';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useStoredChanges } from './useStoredChanges';
import { useStoredPages } from './useStoredPages';

interface DraftGuardProps {
  draft: Draft;
  documentId: string;
  isFinishedRef: RefObject<boolean>;
}

/**
 * Protects an open draft from navigation and from changes to the stored document. It is a leaf
 * component, so that its subscriptions do not render the fields.
 */
export function DraftGuard({ draft, documentId, isFinishedRef }: DraftGuardProps): ReactNode {
  const context = useActionContext();
  const { isDirty } = useFormState();
  const [initialFiles] = useState(draft.files);
  const hasNewPages =
    draft.files !== initialFiles || draft.files.some((file) => isStaged(context, file));

  useDiscardGuard(isDirty || hasNewPages, isFinishedRef);
  useStoredChanges(documentId);
  useStoredPages(draft.id, documentId);
  useEffect(() => retainFiles(context, draft.files), [context, draft.files]);
  return null;
}
