import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../components/Card';
import { SearchLink } from '../../components/fields/SearchField';
import { TabHeader } from '../../components/layout/Headers';
import { Screen, ScrollContent } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { DocumentRow } from '../../components/lists/DocumentRow';
import { QueryFallback } from '../../components/ScreenStates';
import type { DocumentType } from '../../domain/document';
import { useFolderStatistics, useRecentDocuments } from '../../hooks/listQueries';
import { useLocalTime } from '../../hooks/useLocalTime';
import { useLocale } from '../../i18n/useLocale';
import type { FoldersParams } from '../../navigation/routes';
import { ADD_BUTTON_CLEARANCE, SPACING } from '../../theme/metrics';
import { AddButton } from '../capture/AddButton';
import { FolderTile } from './FolderTile';

const FOLDER_ORDER: DocumentType[] = ['warranty', 'bill', 'contract', 'other'];

function RecentDocuments(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { getAge } = useLocalTime();
  const documents = useRecentDocuments();
  if (documents.length === 0) return null;
  return (
    <Section title={t('folders.recent')}>
      <RowGroup inset="tile">
        {documents.map((document) => {
          const { key, count } = getAge(document.createdAt);
          return (
            <DocumentRow
              key={document.id}
              document={document}
              subtitle={document.issuer ?? t(`common.type.${document.type}`)}
              status={{ label: t(`folders.added.${key}`, { count }), tone: 'neutral' }}
              onPress={() => navigation.navigate('Detail', { documentId: document.id })}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

export function FoldersScreen({
  navigation,
}: NativeStackScreenProps<FoldersParams, 'FolderOverview'>): ReactNode {
  const { t } = useLocale();
  const rootNavigation = useNavigation();
  const statistics = useFolderStatistics();
  return (
    <Screen>
      <TabHeader title={t('tabs.Folders')} />
      <ScrollContent paddingBottom={ADD_BUTTON_CLEARANCE}>
        <SearchLink label={t('search.all')} onPress={() => rootNavigation.navigate('Search')} />
        {statistics.data ? (
          <View style={styles.grid}>
            {FOLDER_ORDER.map((type) => (
              <FolderTile
                key={type}
                type={type}
                statistics={statistics.data[type]}
                onPress={() => navigation.navigate('Folder', { type })}
              />
            ))}
          </View>
        ) : (
          <QueryFallback query={statistics} />
        )}
        <RecentDocuments />
      </ScrollContent>
      <AddButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
