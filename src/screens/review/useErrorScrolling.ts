import { useRef, type RefObject } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { FormValues } from '../../domain/documentForm';
import type { FieldErrorCode } from '../../domain/fieldSchemas';
import { useLocale } from '../../i18n/useLocale';
import type { Review, ViewHandle } from './ReviewContext';

/** How much of the form stays visible above the field. */
const TOP_MARGIN = 120;

interface ErrorScrolling {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** For the view that holds all fields. */
  contentRef: RefObject<ViewHandle | null>;
  /** Also announces the error to a screen reader. */
  scrollToFirstError: (errors: FieldErrors<FormValues>) => Promise<void>;
}

function measureTop(view: ViewHandle, container: ViewHandle): Promise<number> {
  return new Promise((resolve) => view.measureLayout(container, (_left, top) => resolve(top)));
}

export function useErrorScrolling(fieldViews: Review['fieldViews']): ErrorScrolling {
  const { t } = useLocale();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewHandle>(null);

  async function scrollToFirstError(errors: FieldErrors<FormValues>): Promise<void> {
    const [firstError] = Object.values(errors);
    AccessibilityInfo.announceForAccessibility(
      t(`fieldError.${firstError?.type as FieldErrorCode}`),
    );

    const content = contentRef.current;
    const views = [...fieldViews].flatMap(([name, view]) => (errors[name] && view ? view : []));
    if (!content || views.length === 0) return;
    const tops = await Promise.all(views.map((view) => measureTop(view, content)));
    scrollRef.current?.scrollTo({ y: Math.max(Math.min(...tops) - TOP_MARGIN, 0) });
  }

  return { scrollRef, contentRef, scrollToFirstError };
}
