import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ADD_BUTTON_CLEARANCE, RADII, SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/useTheme';
import { Separator, type SeparatorInset } from '../Card';
import { ScrollContent } from '../layout/Screen';
import { SectionHeader, type SectionHeaderProps } from '../layout/Section';
import { QueryFallback, type PendingQuery } from '../ScreenStates';

export interface PagedItems<Item> extends PendingQuery {
  /** Undefined until the first page has loaded. */
  items: Item[] | undefined;
  loadNextPage: () => void;
}

interface GroupedListProps<Item, Group extends string> {
  source: PagedItems<Item>;
  getKey: (item: Item) => string;
  /** Consecutive items of one group share a card. */
  getGroup: (item: Item) => Group;
  getGroupHeader: (group: Group) => SectionHeaderProps;
  renderRow: (item: Item) => ReactNode;
  header?: ReactElement;
  emptyState: ReactNode;
  separatorInset?: SeparatorInset;
}

type Entry<Item, Group> =
  | { kind: 'header'; key: string; group: Group }
  | { kind: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

function createEntries<Item, Group extends string>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  getGroup: (item: Item) => Group,
): Entry<Item, Group>[] {
  const groupedItems = items.map((item) => ({ item, group: getGroup(item) }));
  return groupedItems.flatMap(({ item, group }, index): Entry<Item, Group>[] => {
    const isFirst = groupedItems[index - 1]?.group !== group;
    const isLast = groupedItems[index + 1]?.group !== group;
    const row = { kind: 'row', key: getKey(item), item, isFirst, isLast } as const;
    return isFirst ? [{ kind: 'header', key: `header:${group}`, group }, row] : [row];
  });
}

/** A virtualized, paged list of cards, with its loading, error and empty states. */
export function GroupedList<Item, Group extends string>({
  source,
  getKey,
  getGroup,
  getGroupHeader,
  renderRow,
  header,
  emptyState,
  separatorInset = 'tile',
}: GroupedListProps<Item, Group>): ReactNode {
  const styles = useStyles();
  if (!source.items?.length) {
    return (
      <ScrollContent paddingBottom={ADD_BUTTON_CLEARANCE}>
        {header}
        {source.items ? emptyState : <QueryFallback query={source} />}
      </ScrollContent>
    );
  }

  function renderEntry({ item: entry }: { item: Entry<Item, Group> }): ReactElement {
    if (entry.kind === 'header') {
      return (
        <View style={styles.header}>
          <SectionHeader {...getGroupHeader(entry.group)} />
        </View>
      );
    }
    return (
      <View style={[styles.row, entry.isFirst && styles.firstRow, entry.isLast && styles.lastRow]}>
        {!entry.isFirst && <Separator inset={separatorInset} />}
        {renderRow(entry.item)}
      </View>
    );
  }

  return (
    <FlashList
      data={createEntries(source.items, getKey, getGroup)}
      renderItem={renderEntry}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      ListHeaderComponent={header}
      onEndReached={source.loadNextPage}
      onEndReachedThreshold={1}
      // An undone row must reappear in view, not above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: ADD_BUTTON_CLEARANCE },
  header: { paddingTop: 18, paddingBottom: SPACING.sm },
  row: { backgroundColor: colors.surface, overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
