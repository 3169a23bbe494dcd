import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListItem } from '@/components/ui/ListItem';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { ListGroup, Surface } from '@/components/ui/Surface';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/tokens';
import { listParentCandidates } from '@/domain/todos/parentCandidates';
import { getTree } from '@/domain/todos/tree';
import { useTodos } from '@/state/todos/todoHooks';

interface ParentSheetProps {
  /** Null for a new todo. */
  todoId: string | null;
  parentId: string | null;
  onChange: (parentId: string | null) => void;
  onClose: () => void;
}

const MAX_OPTION_COUNT = 25;
/** The sheet keeps this share of the window, so that the keyboard never covers the search field. */
const MIN_HEIGHT_RATIO = 0.7;

export function ParentSheet({ todoId, parentId, onChange, onClose }: ParentSheetProps): ReactNode {
  const todos = useTodos();
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const candidates = listParentCandidates(todos, { todoId, parentId, query });
  const hiddenCount = candidates.length - MAX_OPTION_COUNT;
  const { nodesById } = getTree(todos);

  function chooseParent(chosenId: string | null): void {
    onClose();
    onChange(chosenId);
  }

  return (
    <ModalSheet title="Part of" onClose={onClose}>
      <View style={[styles.content, { minHeight: height * MIN_HEIGHT_RATIO }]}>
        <Surface>
          <TextField
            label="Find a todo"
            placeholder="Find a todo"
            autoCorrect={false}
            value={query}
            onChangeText={setQuery}
          />
        </Surface>
        <ListGroup role="radiogroup">
          <ListItem
            role="radio"
            title="None"
            isChecked={parentId === null}
            onPress={() => chooseParent(null)}
          />
          {candidates.slice(0, MAX_OPTION_COUNT).map((todo) => (
            <ListItem
              key={todo.id}
              role="radio"
              title={todo.title}
              subtitle={todo.parentId === null ? undefined : `Part of ${nodesById.get(todo.parentId)?.title}`}
              isChecked={todo.id === parentId}
              onPress={() => chooseParent(todo.id)}
            />
          ))}
        </ListGroup>
        {(hiddenCount > 0 || candidates.length === 0) && (
          <AppText variant="label" weight="regular" tone="mutedText" isCentered>
            {hiddenCount > 0
              ? `Type to find one of ${hiddenCount} more.`
              : 'No todo found that can hold this one.'}
          </AppText>
        )}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
