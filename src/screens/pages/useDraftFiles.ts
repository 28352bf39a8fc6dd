import { discardDraftFiles, type DraftFile } from '../../actions/capture/draftFiles';
import { listPages, MAX_PAGE_COUNT } from '../../domain/attachments';
import { useActionContext } from '../../hooks/appState';
import { useDraft, useDraftActions } from '../../hooks/useDrafts';
import { useCapture } from '../capture/useCapture';

interface DraftFiles {
  files: DraftFile[];
  /** Negative when pages must be removed before the draft can be saved. */
  freePageCount: number;
  addPages: () => Promise<void>;
  /** A `replacement` of null removes `file`. */
  replaceFile: (file: DraftFile, replacement: DraftFile | null) => Promise<void>;
}

export function useDraftFiles(draftId: string): DraftFiles {
  const context = useActionContext();
  const draft = useDraft(draftId);
  const { storeDraft } = useDraftActions();
  const { openCapture } = useCapture();
  const freePageCount = MAX_PAGE_COUNT - listPages(draft.files).length;

  return {
    files: draft.files,
    freePageCount,
    addPages: () =>
      openCapture({ target: { kind: 'morePages', draftId }, maxPageCount: freePageCount }),
    replaceFile(file, replacement) {
      storeDraft({
        ...draft,
        files: draft.files.flatMap((other) => (other === file ? (replacement ?? []) : other)),
      });
      return discardDraftFiles(context, [file]);
    },
  };
}
