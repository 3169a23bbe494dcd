import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListItem } from '@/components/ui/ListItem';
import { PressTarget } from '@/components/ui/PressTarget';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { ListGroup } from '@/components/ui/Surface';
import { MIN_TARGET_SIZE, spacing } from '@/constants/tokens';
import { formatCount } from '@/domain/text';
import { listFolderRows, type FolderRow } from '@/domain/todos/folderRows';
import { useDensityTokens } from '@/state/display';
import { useFolders } from '@/state/todos/todoHooks';

import { DisclosureButton } from '../DisclosureButton';
import { FolderIcon } from '../folders/FolderIcon';
import { useIdSet } from '../useIdSet';

interface FolderTreeProps {
  countsByListId: ReadonlyMap<string, number>;
  onOpenList: (listId: string) => void;
}

interface FolderItemProps extends FolderRow {
  todoCount: number;
  isExpanded: boolean;
  onOpen: (folderId: string) => void;
  onToggleExpanded: (folderId: string) => void;
}

const FolderItem = memo(function FolderItem(props: FolderItemProps): ReactNode {
  const { folder, indentLevel, hasChildren, todoCount, isExpanded, onOpen, onToggleExpanded } = props;
  const navigation = useNavigation();
  const { rowMinHeight, rowPadding, rowText } = useDensityTokens();
  return (
    <View style={[styles.row, { minHeight: rowMinHeight }]}>
      <PressTarget
        label={`${folder.name}, ${formatCount(todoCount, 'todo')}`}
        onPress={() => onOpen(folder.id)}
        onLongPress={() => navigation.navigate('FolderEditor', { folderId: folder.id })}
        style={[styles.content, !hasChildren && styles.leafContent, { paddingVertical: rowPadding }]}
      >
        <FolderIcon indentLevel={indentLevel} />
        <AppText variant={rowText} weight="regular" numberOfLines={2} style={styles.name}>
          {folder.name}
        </AppText>
        <AppText variant="label" tone="mutedText" isTabular>
          {todoCount}
        </AppText>
      </PressTarget>
      {hasChildren && (
        <DisclosureButton
          name={folder.name}
          isExpanded={isExpanded}
          onPress={() => onToggleExpanded(folder.id)}
        />
      )}
    </View>
  );
});

export function FolderTree({ countsByListId, onOpenList }: FolderTreeProps): ReactNode {
  const navigation = useNavigation();
  const folders = useFolders();
  const [collapsedIds, toggleCollapsed] = useIdSet();

  function createFolder(): void {
    navigation.navigate('FolderEditor', {});
  }

  return (
    <>
      <SectionTitle
        title="Folders"
        action={folders.length > 0 ? { label: 'New folder', onPress: createFolder } : undefined}
      />
      <ListGroup>
        {listFolderRows(folders, collapsedIds).map((row) => (
          <FolderItem
            key={row.folder.id}
            {...row}
            todoCount={countsByListId.get(row.folder.id) ?? 0}
            isExpanded={!collapsedIds.has(row.folder.id)}
            onOpen={onOpenList}
            onToggleExpanded={toggleCollapsed}
          />
        ))}
        {folders.length === 0 && (
          <ListItem
            icon="folder-outline"
            title="New folder"
            subtitle="Group todos by project or part of life"
            onPress={createFolder}
          />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.lg },
  // Aligns the count with those of the rows that have a disclosure button.
  leafContent: { paddingRight: MIN_TARGET_SIZE },
  name: { flex: 1 },
});
