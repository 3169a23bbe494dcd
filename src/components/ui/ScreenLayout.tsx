import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/tokens';

import { ADD_BUTTON_CLEARANCE, AddButton, type AddButtonProps } from './AddButton';
import { createThemedStyles } from './theme';
import { Toast } from './Toast';

interface ScreenLayoutProps {
  header: ReactNode;
  /** False gives the children the whole body without padding, for a list or grid that scrolls itself. */
  isScrollable?: boolean;
  /** Buttons pinned below the body. */
  footer?: ReactNode;
  addButton?: AddButtonProps;
  children: ReactNode;
}

/** The space kept between a focused field and the keyboard, which leaves room for the field's error. */
const KEYBOARD_CLEARANCE = 64;

/** Returns the safe-area inset below the screen's content, which is 0 above the tab bar. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

export function ScreenLayout({
  header,
  isScrollable = true,
  footer,
  addButton,
  children,
}: ScreenLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const bodyInset = footer ? 0 : bottomInset;
  const paddingBottom = bodyInset + (addButton ? ADD_BUTTON_CLEARANCE : spacing.xl);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <View style={styles.body}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        <KeyboardStickyView
          pointerEvents="box-none"
          offset={{ opened: bottomInset + tabBarHeight }}
          style={[styles.floatingRow, { bottom: bodyInset + spacing.lg }]}
        >
          <Toast />
          {addButton && <AddButton {...addButton} />}
        </KeyboardStickyView>
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.lg) }]}>{footer}</View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  floatingRow: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.md,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
