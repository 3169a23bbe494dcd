import { useDeferredValue, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { SearchHeader } from '@/components/search/SearchHeader';
import { SearchRangeFooter } from '@/components/search/SearchRangeFooter';
import { SearchResults } from '@/components/search/SearchResults';
import { EmptyView } from '@/components/ui/EmptyView';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { getSearchRange } from '@/domain/search/eventIndex';
import { parseSearchTerms } from '@/domain/search/textMatch';
import { useCalendarAccess } from '@/state/calendarAccess';
import { useToday } from '@/state/clock';
import { useEventIndex } from '@/state/search/eventIndex';

export function SearchScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const [yearCount, setYearCount] = useState(1);
  // The field renders each keystroke first, and the results follow in an interruptible render.
  const deferredQuery = useDeferredValue(query);
  const { permission } = useCalendarAccess();
  const searchRange = getSearchRange(useToday(), yearCount);
  const eventIndex = useEventIndex(searchRange);

  const footer = permission === 'granted' && eventIndex.result && (
    <SearchRangeFooter
      range={searchRange}
      isSearching={eventIndex.isOutdated}
      onExtend={() => setYearCount(yearCount + 1)}
    />
  );

  return (
    <ScreenLayout isScrollable={false} header={<SearchHeader query={query} onChangeQuery={setQuery} />}>
      {parseSearchTerms(deferredQuery).length > 0 ? (
        <SearchResults query={deferredQuery} eventIndex={eventIndex} footer={footer} />
      ) : (
        <ScrollView keyboardDismissMode="on-drag">
          <EmptyView
            icon="search-outline"
            title="Search your planner"
            message="Find events, todos and themes by their titles, places and notes. Matching events are added up for you."
          />
        </ScrollView>
      )}
    </ScreenLayout>
  );
}
