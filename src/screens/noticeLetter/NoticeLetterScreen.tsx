import type { ReactNode } from 'react';

import { StackHeader } from '../../components/layout/Headers';
import { Screen, ScrollContent } from '../../components/layout/Screen';
import { QueryFallback } from '../../components/ScreenStates';
import { useDocumentRecord } from '../../hooks/documentQueries';
import { useLocale } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { LetterForm } from './LetterForm';

export function NoticeLetterScreen({ route }: ScreenProps<'NoticeLetter'>): ReactNode {
  const { t } = useLocale();
  const query = useDocumentRecord(route.params.documentId);
  const document = query.data?.document;
  return (
    <Screen>
      <StackHeader exit="close" title={t('letter.title')} />
      {document?.type === 'contract' ? (
        <LetterForm contract={document} />
      ) : (
        <ScrollContent>
          <QueryFallback query={query} />
        </ScrollContent>
      )}
    </Screen>
  );
}
