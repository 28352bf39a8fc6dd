import { StackActions, useNavigation } from '@react-navigation/native';
import { createContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { Draft } from '../actions/drafts/Draft';
import { useProvidedValue } from './appState';

/** Drafts by id. Review, Pages, Crop and Analysis are separate screens that work on one draft. */
type DraftStore = StoreApi<Record<string, Draft>>;

export const DraftStoreContext = createContext<DraftStore | null>(null);

export function createDraftStore(): DraftStore {
  return createStore(() => ({}));
}

function selectDraft(drafts: Record<string, Draft>, draftId: string): Draft {
  const draft = drafts[draftId];
  if (!draft) throw new Error(`No draft has draftId ${draftId}`);
  return draft;
}

export function useDraft(draftId: string): Draft {
  return useStore(useProvidedValue(DraftStoreContext), (drafts) => selectDraft(drafts, draftId));
}

interface DraftActions {
  getDraft: (draftId: string) => Draft;
  storeDraft: (draft: Draft) => void;
  /** Stores `draft` and opens it in Review, on top of the current screen or replacing it. */
  openReview: (draft: Draft, method?: 'push' | 'replace') => void;
}

export function useDraftActions(): DraftActions {
  const store = useProvidedValue(DraftStoreContext);
  const navigation = useNavigation();
  const storeDraft = (draft: Draft): void => store.setState({ [draft.id]: draft });
  return {
    getDraft: (draftId) => selectDraft(store.getState(), draftId),
    storeDraft,
    openReview: (draft, method = 'push') => {
      storeDraft(draft);
      const action = StackActions[method]('Review', { draftId: draft.id, itemIndex: 0 });
      // With `target`, the calling screen is replaced even when a shared file has opened above it.
      navigation.dispatch(
        method === 'replace' ? { ...action, target: navigation.getState()?.key } : action,
      );
    },
  };
}
