import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconBox } from '@/components/ui/IconBox';
import { PressTarget } from '@/components/ui/PressTarget';
import { Surface } from '@/components/ui/Surface';
import { spacing } from '@/constants/tokens';
import { formatCount } from '@/domain/text';

interface SmartListTileProps {
  title: string;
  icon: IconName;
  todoCount: number;
  onPress: () => void;
}

export function SmartListTile({ title, icon, todoCount, onPress }: SmartListTileProps): ReactNode {
  return (
    <Surface style={styles.tile}>
      <PressTarget
        label={`${title}, ${formatCount(todoCount, 'todo')}`}
        onPress={onPress}
        style={styles.content}
      >
        <IconBox name={icon} />
        <AppText weight="semibold" style={styles.title}>
          {title}
        </AppText>
        <AppText tone="mutedText" isTabular>
          {todoCount}
        </AppText>
      </PressTarget>
    </Surface>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
  title: { flexGrow: 1 },
});
