import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FolderTree } from '@/components/todos/home/FolderTree';
import { SmartListTile } from '@/components/todos/home/SmartListTile';
import { TodayCard } from '@/components/todos/home/TodayCard';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { IconButton } from '@/components/ui/IconButton';
import { ListItem } from '@/components/ui/ListItem';
import { RootHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { Surface } from '@/components/ui/Surface';
import { spacing } from '@/constants/tokens';
import { ALL_LIST_ID, countOpenTodosByListId, INBOX_LIST_ID, TODAY_LIST_ID } from '@/domain/todos/todoList';
import type { TodoStackParams } from '@/navigation/routes';
import { useToday } from '@/state/clock';
import { useFolders, useTodos } from '@/state/todos/todoHooks';

export function TodosHomeScreen({
  navigation,
}: NativeStackScreenProps<TodoStackParams, 'TodosHome'>): ReactNode {
  const rootNavigation = useNavigation();
  const today = useToday();
  // The counts follow a check in a background render.
  const todos = useDeferredValue(useTodos());
  const folders = useFolders();
  const countsByListId = countOpenTodosByListId({ todos, folders });

  function openList(listId: string): void {
    navigation.navigate('TodoList', { listId });
  }

  return (
    <ScreenLayout
      header={
        <RootHeader
          title="Todos"
          trailing={
            <IconButton
              icon="search-outline"
              label="Search"
              onPress={() => rootNavigation.navigate('Search')}
            />
          }
        />
      }
      addButton={{
        label: 'Add todo',
        onPress: () => rootNavigation.navigate('TodoEditor', { dueDate: today }),
      }}
    >
      <DeferredMount>
        <TodayCard onOpenList={() => openList(TODAY_LIST_ID)} />
        <View style={styles.tiles}>
          <SmartListTile
            title="All"
            icon="albums-outline"
            todoCount={countsByListId.get(ALL_LIST_ID) ?? 0}
            onPress={() => openList(ALL_LIST_ID)}
          />
          <SmartListTile
            title="Inbox"
            icon="file-tray-outline"
            todoCount={countsByListId.get(INBOX_LIST_ID) ?? 0}
            onPress={() => openList(INBOX_LIST_ID)}
          />
        </View>
        <FolderTree countsByListId={countsByListId} onOpenList={openList} />
        <Surface>
          <ListItem
            title="Themes"
            subtitle="Your focus, from today to a lifetime"
            icon="flag-outline"
            onPress={() => rootNavigation.navigate('GoalThemes')}
          />
        </Surface>
      </DeferredMount>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
