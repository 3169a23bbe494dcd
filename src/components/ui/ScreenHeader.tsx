import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '@/constants/tokens';

import { ActionButton } from './ActionButton';
import { AppText, type ColorTone } from './AppText';
import { IconButton } from './IconButton';
import { PressTarget } from './PressTarget';

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

interface EditorHeaderProps {
  title: string;
  onSave: () => void;
  isSaveDisabled?: boolean;
}

const HEADER_HEIGHT = 56;

/** The header of a tab's first screen. */
export function RootHeader({ title, trailing }: HeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title" isScaleCapped style={styles.rootTitle}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

function CenteredHeader({ leading, title, trailing }: HeaderProps & { leading: ReactNode }): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.leading}>{leading}</View>
      {title ? (
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          isScaleCapped
          style={styles.centeredTitle}
        >
          {title}
        </AppText>
      ) : null}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

export function HeaderTextButton(props: { label: string; onPress: () => void; tone?: ColorTone }): ReactNode {
  const { label, onPress, tone = 'accent' } = props;
  return (
    <PressTarget label={label} onPress={onPress} style={styles.textButton}>
      <AppText weight={tone === 'accent' ? 'semibold' : 'regular'} tone={tone} isScaleCapped>
        {label}
      </AppText>
    </PressTarget>
  );
}

/** The header of a pushed screen. */
export function BackHeader(props: HeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <CenteredHeader
      {...props}
      leading={<IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />}
    />
  );
}

/** The header of a modal editor. Cancel goes back, which `useDiscardGuard` intercepts. */
export function EditorHeader({ title, onSave, isSaveDisabled }: EditorHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <CenteredHeader
      title={title}
      leading={<HeaderTextButton label="Cancel" tone="mutedText" onPress={() => navigation.goBack()} />}
      trailing={
        <ActionButton
          label="Save"
          isCompact
          isDisabled={isSaveDisabled}
          onPress={onSave}
          style={styles.save}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  rootTitle: { flex: 1, paddingLeft: spacing.md },
  centeredTitle: { maxWidth: '50%' },
  leading: { flex: 1, flexDirection: 'row' },
  trailing: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  textButton: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md },
  save: { marginRight: spacing.md, paddingHorizontal: spacing.lg },
});
