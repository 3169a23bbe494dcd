import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenEvent } from '@/components/calendar/useOpenEvent';
import { useDayTodoRows } from '@/components/calendarTodos/useDayTodoRows';
import { EventRow } from '@/components/events/EventRow';
import { TodoRow } from '@/components/todos/TodoRow';
import { useOpenTodo } from '@/components/todos/useOpenTodo';
import { ADD_BUTTON_CLEARANCE } from '@/components/ui/AddButton';
import { AppText } from '@/components/ui/AppText';
import { Separator } from '@/components/ui/Surface';
import { spacing } from '@/constants/tokens';
import { calculateTotals } from '@/domain/totals';
import { useSelectedDate } from '@/state/calendarView';
import { useDisplayedRate } from '@/state/display';
import { useVisibleEvents } from '@/state/visibleEvents';

import { listDayItems, type DayListItem } from './dayListItems';
import { NoEventsRow } from './NoEventsRow';
import { TotalText } from './TotalText';

const SCROLL_ANCHORING = { disabled: true };

function GroupTitle({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.groupTitle}>
      <AppText role="heading" variant="overline" tone="mutedText">
        {title}
      </AppText>
      {children}
    </View>
  );
}

function RowSeparator({ leadingItem }: { leadingItem: DayListItem }): ReactNode {
  return leadingItem.type === 'trackedTitle' || leadingItem.type === 'todosTitle' ? null : <Separator />;
}

/** The selected date's events, tracked records and todos. */
export function DayList(): ReactNode {
  // The grid shows a new selection first, and the list follows in a background render.
  const date = useDeferredValue(useSelectedDate());
  const range = { firstDate: date, lastDate: date };
  const { events, isLoading, isError } = useVisibleEvents(range);
  const { tracked } = calculateTotals(events, range, useDisplayedRate());
  const { rows, progress, expandedIds, toggleExpanded } = useDayTodoRows(date);
  const openEvent = useOpenEvent();
  const openTodo = useOpenTodo(date);
  const listRef = useRef<FlashListRef<DayListItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [date]);

  function renderItem({ item }: ListRenderItemInfo<DayListItem>): ReactElement {
    switch (item.type) {
      case 'noEvents':
        return <NoEventsRow isLoading={isLoading} isError={isError} />;
      case 'event':
        return <EventRow event={item.event} date={date} onPress={openEvent} />;
      case 'trackedTitle':
        return (
          <GroupTitle title="Tracked">
            <TotalText total={tracked} />
          </GroupTitle>
        );
      case 'todosTitle':
        return (
          <GroupTitle title="Todos">
            <AppText variant="label" tone="mutedText" isTabular>
              {progress.totalCount > 0 ? `${progress.doneCount} of ${progress.totalCount} done` : 'Skipped'}
            </AppText>
          </GroupTitle>
        );
      case 'todo':
        return (
          <TodoRow
            todo={item.row.todo}
            date={date}
            indentLevel={item.row.indentLevel}
            isExpanded={expandedIds.has(item.row.todo.id)}
            onToggleExpanded={toggleExpanded}
            onOpen={openTodo}
          />
        );
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={listDayItems(events, rows)}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ItemSeparatorComponent={RowSeparator}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: ADD_BUTTON_CLEARANCE },
  groupTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxs,
  },
});
