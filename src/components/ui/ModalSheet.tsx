import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS, radii, spacing } from '@/constants/tokens';

import { AppText } from './AppText';
import { createThemedStyles } from './theme';

export interface ModalSheetProps {
  title: string;
  message?: string;
  /** Called after a drag down, a backdrop tap or Android back. The parent then unmounts the sheet. */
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

/**
 * Mount it only while it is open. The content renders in a portal outside the screen, so it receives form and
 * navigation state as props.
 */
export function ModalSheet({ title, message, onClose, children }: ModalSheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    const backSubscription =
      Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', handleBackPress) : null;
    return () => {
      isMountedRef.current = false;
      backSubscription?.remove();
    };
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
