import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';

import { getIndentWidth } from '../TodoRow';

/** The leading icon of a folder's row, indented by its depth. */
export function FolderIcon({ indentLevel }: { indentLevel: number }): ReactNode {
  return (
    <View style={{ paddingLeft: getIndentWidth(indentLevel) }}>
      <Icon name="folder-outline" />
    </View>
  );
}
