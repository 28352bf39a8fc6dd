import Check from 'lucide-react-native/icons/check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';

import {
  archiveDocument,
  decideContract,
  markDocumentDone,
  restoreDocument,
} from '../actions/documents/changeStatus';
import { deleteDocument } from '../actions/documents/deleteDocument';
import type { SwipeAction } from '../components/lists/SwipeableRow';
import { useToast } from '../components/overlays/Toast';
import { useDialogs } from '../components/overlays/useDialogs';
import { findDocument } from '../database/readDocuments';
import type { DocumentSummary } from '../domain/listEntries';
import { useLocale } from '../i18n/useLocale';
import { useActionContext } from './appState';
import { useContractDecision } from './useContractDecision';
import { useUndoToast } from './useUndoToast';

type DeleteTarget = Pick<DocumentSummary, 'id' | 'title' | 'intervalMonths'>;

interface StatusActions {
  markDone: (documentId: string) => Promise<void>;
  archiveWithUndo: (documentId: string) => Promise<void>;
  restoreWithUndo: (documentId: string) => Promise<void>;
  /** Resolves to false when the user declines. */
  confirmAndDelete: (document: DeleteTarget) => Promise<boolean>;
  getSwipeActions: (document: DocumentSummary, list: 'open' | 'past') => SwipeAction[];
}

/** The status actions with their questions and confirmations, the same on every screen. */
export function useStatusActions(): StatusActions {
  const { t } = useLocale();
  const context = useActionContext();
  const { askQuestion } = useDialogs();
  const askDecision = useContractDecision();
  const showToast = useToast();
  const offerUndo = useUndoToast();

  async function markDone(documentId: string): Promise<void> {
    const document = await context.database.runQuery((session) =>
      findDocument(session, documentId),
    );
    if (document?.type !== 'contract') {
      return offerUndo(
        await markDocumentDone(context, documentId),
        document?.type === 'bill' ? 'paid' : 'done',
      );
    }
    const decision = await askDecision(document);
    if (!decision) return;
    offerUndo(
      await decideContract(context, documentId, decision),
      decision === 'cancelled' || decision === 'cancelledEarlier' ? 'cancelled' : 'kept',
    );
  }

  async function archiveWithUndo(documentId: string): Promise<void> {
    offerUndo(await archiveDocument(context, documentId), 'archived');
  }

  async function restoreWithUndo(documentId: string): Promise<void> {
    offerUndo(await restoreDocument(context, documentId), 'restored');
  }

  async function confirmAndDelete({ id, title, intervalMonths }: DeleteTarget): Promise<boolean> {
    const scopes =
      intervalMonths === null ? (['document'] as const) : (['period', 'series'] as const);
    const scope = await askQuestion({
      icon: Trash2,
      tone: 'danger',
      title: t('status.delete.title', { title }),
      message: t('status.delete.message'),
      answers: scopes.map((value) => ({
        value,
        label: t(`status.delete.${value}`),
        variant: 'destructive',
      })),
    });
    if (!scope) return false;
    await deleteDocument(context, id, { endsSeries: scope === 'series' });
    showToast({ message: t('status.toast.deleted', { title }) });
    return true;
  }

  function getSwipeActions(document: DocumentSummary, list: 'open' | 'past'): SwipeAction[] {
    const { id } = document;
    if (list === 'open') {
      return [
        {
          name: 'markDone',
          label: t('status.markDone'),
          icon: Check,
          tone: 'success',
          removesRow: document.type !== 'contract',
          onPress: () => markDone(id),
        },
      ];
    }
    return [
      {
        name: 'restore',
        label: t('status.restore'),
        icon: Undo2,
        tone: 'link',
        removesRow: true,
        onPress: () => restoreWithUndo(id),
      },
      {
        name: 'delete',
        label: t('status.delete.document'),
        icon: Trash2,
        tone: 'danger',
        onPress: () => confirmAndDelete(document),
      },
    ];
  }

  return { markDone, archiveWithUndo, restoreWithUndo, confirmAndDelete, getSwipeActions };
}
