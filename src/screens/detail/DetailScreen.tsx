import FileX from 'lucide-react-native/icons/file-x';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DocumentRecord } from '../../actions/documents/loadDocumentRecord';
import { Card, RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { StackHeader } from '../../components/layout/Headers';
import { Screen, ScrollContent } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { Row } from '../../components/Row';
import { EmptyState, QueryFallback } from '../../components/ScreenStates';
import { Text } from '../../components/Text';
import { getTarget } from '../../domain/documentStatus';
import { useToday } from '../../hooks/appState';
import { useDocumentRecord } from '../../hooks/documentQueries';
import { useLocale } from '../../i18n/useLocale';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { BillSection } from './BillSection';
import { ContractSection } from './ContractSection';
import { DeadlineCard } from './DeadlineCard';
import { DetailFooter } from './DetailFooter';
import { DetailHeader } from './DetailHeader';
import { DetailHeading } from './DetailHeading';
import { KeptBanner } from './KeptBanner';
import { ReminderList } from './ReminderList';

function DetailContent({ record }: { record: DocumentRecord }): ReactNode {
  const { t, formatDate } = useLocale();
  const today = useToday();
  const { document, series, reminders } = record;
  return (
    <ScrollContent paddingBottom={SPACING.lg}>
      <DetailHeading record={record} />
      {document.type === 'contract' && <KeptBanner contract={document} />}
      <DeadlineCard document={document} />
      <View style={styles.notice}>
        <Icon icon={Info} color="textSecondary" size={14} />
        <Text variant="caption" color="textSecondary" style={styles.noticeText}>
          {t('detail.checkOriginal')}
        </Text>
      </View>
      {document.type === 'bill' && <BillSection bill={document} series={series} />}
      {document.type === 'contract' && <ContractSection contract={document} />}
      {document.status === 'active' && getTarget(document, today) && (
        <ReminderList reminders={reminders} />
      )}
      {document.notes !== null && (
        <Section title={t('fields.notes')}>
          <Card>
            <Text selectable>{document.notes}</Text>
          </Card>
        </Section>
      )}
      {document.docDate !== null && (
        <Section title={t('detail.details')}>
          <RowGroup>
            <Row title={t('fields.docDate')} value={formatDate(document.docDate, 'short')} />
          </RowGroup>
        </Section>
      )}
    </ScrollContent>
  );
}

export function DetailScreen({ route }: ScreenProps<'Detail'>): ReactNode {
  const { t } = useLocale();
  const query = useDocumentRecord(route.params.documentId);
  if (!query.data) {
    return (
      <Screen>
        <StackHeader />
        <ScrollContent>
          {query.data === null ? (
            <EmptyState icon={FileX} title={t('detail.deleted')} />
          ) : (
            <QueryFallback query={query} />
          )}
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen>
      <DetailHeader record={query.data} />
      <DetailContent record={query.data} />
      <DetailFooter record={query.data} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  noticeText: { flexShrink: 1 },
});
