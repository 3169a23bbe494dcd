import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS, radii, spacing } from '@/constants/tokens';

import { AppText } from './AppText';
import { createThemedStyles } from './theme';

export interface ModalSheetProps {
  title: string;
  message?: string;
  /** Called after a drag down, a backdrop tap, a back action or navigation. The parent then unmounts the sheet. */
  onClose: () => void;
  children: ReactNode;
}

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close sheet"
    />
  );
}

/** VoiceOver ignores only the siblings of a modal view, and this container is the screen's sibling. */
function SheetContainer({ children }: PropsWithChildren): ReactNode {
  return (
    <View accessibilityViewIsModal pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

/**
 * Mount it only while it is open. The content renders in a portal outside the screen, so it receives form and
 * navigation state as props.
 */
export function ModalSheet({ title, message, onClose, children }: ModalSheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);

  const closeSheet = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    const modal = modalRef.current;
    isMountedRef.current = true;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      isMountedRef.current = false;
      // The library leaves a sheet in its portal when it unmounts before the opening animation has begun.
      modal?.dismiss();
    };
  }, []);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  // A link can open another screen or tab, where the sheet would stay on top or take the next back press.
  useEffect(() => navigation.addListener('blur', closeSheet), [navigation]);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', closeSheet);
    return () => subscription.remove();
  }, []);

  // The library also reports the end of the closing animation that follows an unmount.
  function handleDismiss(): void {
    if (isMountedRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      animationConfigs={ANIMATION_CONFIG}
      keyboardBlurBehavior="restore"
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          aria-modal
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message ? <AppText tone="mutedText">{message}</AppText> : null}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: { backgroundColor: colors.surface, borderRadius: radii.lg },
  handle: { width: 36, backgroundColor: colors.border },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
  header: { gap: spacing.xs, paddingHorizontal: spacing.xs },
}));
