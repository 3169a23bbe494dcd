import { useNavigation } from '@react-navigation/native';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { createThemedStyles } from '@/components/ui/theme';
import { BORDER_WIDTH, MIN_TARGET_SIZE, radii, spacing } from '@/constants/tokens';
import { MAX_QUERY_LENGTH } from '@/domain/search/textMatch';

interface SearchHeaderProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchHeader({ query, onChangeQuery }: SearchHeaderProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const inputRef = useRef<ComponentRef<typeof TextField>>(null);

  function clearQuery(): void {
    onChangeQuery('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <View style={styles.field}>
        <Icon name="search-outline" tone="mutedText" />
        <TextField
          ref={inputRef}
          label="Search events, todos and themes"
          placeholder="Events, todos, themes"
          value={query}
          onChangeText={onChangeQuery}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          containerStyle={styles.inputContainer}
          style={styles.input}
        />
        {query !== '' && (
          <IconButton
            icon="close-circle"
            size="md"
            tone="mutedText"
            label="Clear search"
            onPress={clearQuery}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  inputContainer: { flex: 1, paddingHorizontal: spacing.sm, paddingVertical: 0 },
  input: { minHeight: MIN_TARGET_SIZE, paddingVertical: spacing.sm },
}));
