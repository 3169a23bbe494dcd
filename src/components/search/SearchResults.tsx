import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventReadBanner } from '@/components/insights/EventReadBanner';
import { CalendarAccessBanner } from '@/components/ui/CalendarAccessBanner';
import { EmptyView } from '@/components/ui/EmptyView';
import { useBottomInset } from '@/components/ui/ScreenLayout';
import { spacing } from '@/constants/tokens';
import type { EventEntry } from '@/domain/search/eventIndex';
import { listResultItems, type GroupId, type ResultListItem } from '@/domain/search/resultList';
import { parseSearchTerms } from '@/domain/search/textMatch';
import type { EventScan } from '@/state/eventScan';
import { useSearchResults } from '@/state/search/searchResults';

import { GroupFilter } from './GroupFilter';
import { MatchSummary, MatchSummarySkeleton } from './MatchSummary';
import { ResultListRow } from './ResultListRow';

interface SearchResultsProps {
  query: string;
  eventIndex: EventScan<EventEntry[]>;
  footer: ReactNode;
}

const NO_ENTRIES: EventEntry[] = [];
const NO_POSITION_MAINTENANCE = { disabled: true };

function getItemType(item: ResultListItem): string {
  return item.type === 'title' ? item.type : item.result.type;
}

export function SearchResults({ query, eventIndex, footer }: SearchResultsProps): ReactNode {
  const listRef = useRef<FlashListRef<ResultListItem>>(null);
  const bottomInset = useBottomInset();
  const [requestedGroupId, setRequestedGroupId] = useState<GroupId | null>(null);
  const terms = parseSearchTerms(query);
  const { groups, eventTotals } = useSearchResults(eventIndex.result ?? NO_ENTRIES, terms);

  const selectedGroup = groups.find(({ id }) => id === requestedGroupId);
  const selectedId = selectedGroup?.id ?? null;
  const items = listResultItems(selectedGroup ? [selectedGroup] : groups);
  const showsEvents = selectedId !== 'todos' && selectedId !== 'themes';
  const isLoadingEvents = !eventIndex.result && !eventIndex.isError;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, selectedId]);

  const eventSummary = (
    <View style={styles.summary}>
      <CalendarAccessBanner message="Only todos and themes are searched." />
      <EventReadBanner scan={eventIndex} />
      {isLoadingEvents ? <MatchSummarySkeleton /> : <MatchSummary totals={eventTotals} />}
    </View>
  );
  const noResults = (
    <EmptyView
      icon="search-outline"
      title="No results"
      message={`Nothing contains “${query.trim()}”. Check the spelling or try fewer words.`}
    />
  );

  return (
    <>
      {groups.length > 1 && (
        <GroupFilter groups={groups} selectedId={selectedId} onSelect={setRequestedGroupId} />
      )}
      <FlashList
        ref={listRef}
        data={items}
        renderItem={({ item }) => (
          <ResultListRow item={item} terms={terms} onShowGroup={setRequestedGroupId} />
        )}
        keyExtractor={(item) => item.key}
        getItemType={getItemType}
        ListHeaderComponent={showsEvents ? eventSummary : null}
        ListEmptyComponent={isLoadingEvents ? null : noResults}
        ListFooterComponent={showsEvents ? <>{footer}</> : null}
        maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottomInset + spacing.xl }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingTop: spacing.xs },
});
