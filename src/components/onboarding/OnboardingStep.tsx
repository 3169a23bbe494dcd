import { useEffect, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { createThemedStyles } from '@/components/ui/theme';
import { MIN_TARGET_SIZE, radii, spacing } from '@/constants/tokens';

interface OnboardingStepProps {
  stepIndex: number;
  /** Drawn above the title. */
  illustration?: ReactNode;
  title: string;
  message: string;
  footer: ReactNode;
  /** Called by the header's arrow and by Android back. The first step has none. */
  onBack?: () => void;
  children: ReactNode;
}

const STEP_COUNT = 3;
const DOT_SIZE = 6;
const ACTIVE_DOT_WIDTH = 20;

function StepHeader({ stepIndex, onBack }: Pick<OnboardingStepProps, 'stepIndex' | 'onBack'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.headerSide}>
        {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      </View>
      <View accessible role="img" aria-label={`Step ${stepIndex + 1} of ${STEP_COUNT}`} style={styles.dots}>
        {Array.from({ length: STEP_COUNT }, (_, index) => (
          <View key={index} style={[styles.dot, index === stepIndex && styles.activeDot]} />
        ))}
      </View>
      <View style={styles.headerSide} />
    </View>
  );
}

export function OnboardingStep({
  stepIndex,
  illustration,
  title,
  message,
  footer,
  onBack,
  children,
}: OnboardingStepProps): ReactNode {
  const styles = useStyles();

  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return (
    <ScreenLayout header={<StepHeader stepIndex={stepIndex} onBack={onBack} />} footer={footer}>
      <View style={styles.introduction}>
        {illustration ? <View style={styles.illustration}>{illustration}</View> : null}
        <AppText role="heading" variant="headline" isScaleCapped>
          {title}
        </AppText>
        <AppText tone="mutedText">{message}</AppText>
      </View>
      {children}
    </ScreenLayout>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  headerSide: { flex: 1, minHeight: MIN_TARGET_SIZE },
  dots: { flexDirection: 'row', gap: spacing.xs },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.full, backgroundColor: colors.border },
  activeDot: { width: ACTIVE_DOT_WIDTH, backgroundColor: colors.accent },
  introduction: { gap: spacing.sm, padding: spacing.sm, paddingTop: spacing.md },
  illustration: { marginBottom: spacing.lg },
}));
