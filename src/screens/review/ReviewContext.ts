import { createContext, type ComponentRef } from 'react';
import type { View } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import type { Draft, DraftItem } from '../../actions/drafts/Draft';
import type { FormValues } from '../../domain/documentForm';
import { useProvidedValue } from '../../hooks/appState';

export type FieldName = keyof FormValues;
export type ViewHandle = ComponentRef<typeof View>;

/** What the fields of one Review share. It never changes, so it causes no render. */
export interface Review extends Pick<Draft, 'mode' | 'origin' | 'printedDates'> {
  item: DraftItem;
  /** The field that the user last focused or opened. Its words are marked on the page. */
  activeField: StoreApi<{ name: FieldName | null }>;
  /** The mounted fields, for scrolling to an error. */
  fieldViews: Map<FieldName, ViewHandle | null>;
}

export const ReviewContext = createContext<Review | null>(null);

export function createReview(
  { mode, origin, printedDates, items }: Draft,
  itemIndex: number,
): Review {
  const item = items[itemIndex];
  if (!item)
    throw new RangeError(`itemIndex ${itemIndex} exceeds the draft's ${items.length} items`);
  const activeField = createStore<{ name: FieldName | null }>(() => ({ name: null }));
  return { mode, origin, printedDates, item, activeField, fieldViews: new Map() };
}

export function useReview(): Review {
  return useProvidedValue(ReviewContext);
}
