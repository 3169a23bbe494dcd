import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';

import { FolderMenuButton } from '@/components/todos/folders/FolderMenuButton';
import { DateStepper } from '@/components/todos/list/DateStepper';
import { TodoListView } from '@/components/todos/list/TodoListView';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { EmptyView } from '@/components/ui/EmptyView';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { BackHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import type { LocalDate } from '@/domain/localDate';
import { ALL_LIST_ID, INBOX_LIST_ID, TODAY_LIST_ID } from '@/domain/todos/todoList';
import type { TodoStackParams } from '@/navigation/routes';
import { useToday } from '@/state/clock';
import { useFolders } from '@/state/todos/todoHooks';

interface SmartList {
  title: string;
  emptyContent: { icon: IconName; title: string; message: string };
}

const SMART_LISTS: Record<string, SmartList> = {
  [TODAY_LIST_ID]: {
    title: 'Today',
    emptyContent: {
      icon: 'sunny-outline',
      title: 'Nothing due',
      message: 'Habits and todos that are due on this day show here.',
    },
  },
  [ALL_LIST_ID]: {
    title: 'All',
    emptyContent: {
      icon: 'albums-outline',
      title: 'No todos yet',
      message: 'Add something to do once, or a habit that repeats.',
    },
  },
  [INBOX_LIST_ID]: {
    title: 'Inbox',
    emptyContent: {
      icon: 'file-tray-outline',
      title: 'Inbox is empty',
      message: 'Todos without a folder show here.',
    },
  },
};

const EMPTY_FOLDER_CONTENT: SmartList['emptyContent'] = {
  icon: 'folder-open-outline',
  title: 'This folder is empty',
  message: 'Todos in this folder and its subfolders show here.',
};

export function TodoListScreen({ route }: NativeStackScreenProps<TodoStackParams, 'TodoList'>): ReactNode {
  const { listId } = route.params;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const today = useToday();
  const folder = useFolders().find(({ id }) => id === listId);
  // Null follows today past midnight.
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const date = chosenDate ?? today;
  // The stepper shows a new date first, and the rows follow in a background render.
  const listDate = useDeferredValue(date);
  const smartList = SMART_LISTS[listId];
  const isDeleted = !smartList && !folder;

  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack();
  }, [isDeleted, isFocused, navigation]);

  function addTodo(): void {
    navigation.navigate(
      'TodoEditor',
      listId === TODAY_LIST_ID ? { dueDate: date } : { folderId: folder?.id },
    );
  }

  const headerButtons = (
    <>
      {date !== today && (
        <IconButton icon="today-outline" label="Go to today" onPress={() => setChosenDate(null)} />
      )}
      {folder && <FolderMenuButton folder={folder} />}
    </>
  );

  return (
    <ScreenLayout
      header={<BackHeader title={smartList?.title ?? folder?.name ?? ''} trailing={headerButtons} />}
      isScrollable={false}
      addButton={{ label: 'Add todo', onPress: addTodo }}
    >
      <DateStepper date={date} onChange={(nextDate) => setChosenDate(nextDate === today ? null : nextDate)} />
      <DeferredMount>
        <TodoListView
          listId={listId}
          date={listDate}
          emptyView={
            <EmptyView
              {...(smartList?.emptyContent ?? EMPTY_FOLDER_CONTENT)}
              action={{ label: 'Add a todo', onPress: addTodo }}
            />
          }
        />
      </DeferredMount>
    </ScreenLayout>
  );
}
